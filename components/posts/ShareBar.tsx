import { useRef, useState } from 'react';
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
import { t } from '@/utils/i18n';

import { Darkroom, type Exposure } from './Darkroom';

type Step = 'render' | 'share';

export function ShareBar({ post: { occasion, design, content } }: { post: Post }) {
  const { imaging, sharing } = useServices();
  const copy = useCopyText();
  const [exposure, setExposure] = useState<Exposure | null>(null);
  const [failed, setFailed] = useState<Step | null>(null);
  const isBusy = useRef(false);
  const overlong = overlongField(design);
  const problem = overlong ?? failed;

  async function share() {
    if (isBusy.current) return;
    isBusy.current = true;
    Keyboard.dismiss();
    setFailed(null);
    let step: Step = 'render';
    try {
      const view = await new Promise<View>((onDrawn, onGiveUp) =>
        setExposure({ scene: composePost(content), onDrawn, onGiveUp })
      );
      const uri = await imaging.capture(view, PostPixels[content.size]);
      step = 'share';
      await sharing.shareFile({ uri, name: fileNameOf(occasion), mimeType: 'image/png' });
    } catch {
      setFailed(step);
    }
    setExposure(null);
    isBusy.current = false;
  }

  return (
    <>
      {problem && (
        <Notice tint="danger" icon="error-outline" text={t(`posts.editor.problems.${problem}`)} />
      )}
      <Row wrap>
        <Button
          look="quiet"
          label={t('posts.editor.copyCaption')}
          onPress={() => copy(captionOf(occasion, content))}
          style={styles.lesser}
        />
        <Button
          icon="share"
          label={t(exposure ? 'posts.editor.sharing' : 'posts.editor.share')}
          disabled={!!exposure || !!overlong}
          onPress={() => void share()}
          style={styles.main}
        />
      </Row>
      {exposure && <Darkroom {...exposure} />}
    </>
  );
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1 }, main: { flexGrow: 4 } });
