import { useMemo } from 'react';

import { DailyNote } from '@/components/settings/DailyNote';
import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { type Idea, ideasForWeekAfter, ideasOn } from '@/core/post-ideas/ideas';
import { useIdeaSources } from '@/hooks/useIdeaSources';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useSetting } from '@/hooks/useSetting';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { audienceRecord } from '@/services/posts/posts.records';
import { AUDIENCES } from '@/types/post.types';
import { t } from '@/utils/i18n';

import { IdeaRow } from './IdeaRow';
import { BrandKitLink, DraftsLink } from './PostLinks';

const CHURCH_INTERESTS = ['religious', 'christian'] as const;

function AudienceChoice() {
  const [audience, update] = useStored(audienceRecord);
  const [interests, setInterests] = useSetting('interests');
  const missing = CHURCH_INTERESTS.filter((key) => !interests.includes(key));
  return (
    <Section title={t('posts.ideas.audience')}>
      <ChoiceChips
        label={t('posts.ideas.audience')}
        options={[null, ...AUDIENCES].map((value) => ({
          value,
          label: t(`posts.ideas.audiences.${value ?? 'anyone'}`),
        }))}
        value={audience}
        onChange={(value) => void update(() => value)}
      />
      {audience === 'church' && missing.length > 0 && (
        <Notice
          tint="religious"
          text={t('posts.ideas.feastsHidden')}
          action={{
            label: t('posts.ideas.showFeasts'),
            onPress: () => setInterests([...interests, ...missing]),
          }}
        />
      )}
    </Section>
  );
}

function Picks({ period, ideas }: { period: 'today' | 'week'; ideas: readonly Idea[] }) {
  const dateLine = useDateLine();
  return (
    <Section title={t(`posts.ideas.${period}`)} testID={`ideas-${period}`}>
      {ideas.length === 0 ? (
        <Card>
          <AppText variant="note" ink="muted">
            {t('posts.ideas.none')}
          </AppText>
        </Card>
      ) : (
        <RowGroup>
          {ideas.map((idea) => (
            <IdeaRow
              key={idea.observance.id}
              idea={idea}
              when={period === 'week' ? dateLine(idea.source.date, 'short') : undefined}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function PostIdeasScreen() {
  const today = useToday();
  const sources = useIdeaSources();
  const ideas = useMemo(
    () => ({ today: ideasOn(today, sources), week: ideasForWeekAfter(today, sources) }),
    [today, sources]
  );
  return (
    <Screen title={t('posts.ideas.title')} subtitle={useDateLine()(today)}>
      <AudienceChoice />
      <Picks period="today" ideas={ideas.today} />
      <RowGroup>
        <DraftsLink />
        <BrandKitLink />
      </RowGroup>
      <Picks period="week" ideas={ideas.week} />
      <DailyNote note="postIdeas" />
    </Screen>
  );
}
