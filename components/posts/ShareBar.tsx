import { useState } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PostPixels } from '@/constants/posts/Picture';
import { useServices } from '@/context/ServicesContext';
import { captionOf, fileNameOf } from '@/core/posts/caption';
import { composePost } from '@/core/posts/compose';
import { overlongField } from '@/core/posts/limits';
import { useCopyText } from '@/hooks/useCopyText';
import type { Post } from '@/hooks/usePost';
import { useTask } from '@/hooks/useTask';
import { t } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

import { Darkroom, type Exposure } from './Darkroom';

export function ShareBar({ post: { occasion, design, content } }: { post: Post }) {
  const { imaging, sharing } = useServices();
  const copy = useCopyText();
  const [exposure, setExposure] = useState<Exposure | null>(null);
  const task = useTask();
  const overlong = overlongField(design);
  const problem = overlong ? t(`posts.editor.problems.${overlong}`) : task.problem;

  async function render() {
    try {
      const view = await new Promise<View>((onDrawn, onGiveUp) =>
        setExposure({ scene: composePost(content), onDrawn, onGiveUp })
      );
      return await imaging.capture(view, PostPixels[content.size]);
    } catch (cause) {
      throw new Refusal(t('posts.editor.problems.render'), { cause });
    }
  }

  async function share() {
    Keyboard.dismiss();
    const uri = await render().finally(() => setExposure(null));
    await sharing.shareFile({ uri, name: fileNameOf(occasion), mimeType: 'image/png' });
  }

  return (
    <>
      {problem && <Notice tint="danger" icon="error-outline" text={problem} />}
      <Row wrap>
        <Button
          look="quiet"
          label={t('posts.editor.copyCaption')}
          onPress={() => copy(captionOf(occasion, content))}
          style={styles.lesser}
        />
        <Button
          icon="share"
          label={t(task.busy ? 'posts.editor.sharing' : 'posts.editor.share')}
          disabled={task.busy || !!overlong}
          onPress={() => task.run('posts.editor.problems.share', share)}
          style={styles.main}
        />
      </Row>
      {exposure && <Darkroom {...exposure} />}
    </>
  );
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1 }, main: { flexGrow: 4 } });
