import type { postWording } from '@/constants/locales/en/postWording';
import { PostLimits } from '@/constants/posts/Picture';
import type { Observance, Topic } from '@/types/observance.types';
import type { Audience } from '@/types/post.types';
import { characterCount } from '@/utils/characters';
import { t } from '@/utils/i18n';

import { ageOf, type Occasion } from './occasion';

type Feast = keyof typeof postWording.feasts;

/** By the catalogue's ids. */
const FEASTS: Record<Feast, RegExp> = {
  christmas: /^(christmas-day|orthodox-christmas)$/,
  christmasEve: /^(orthodox-)?christmas-eve$/,
  easter: /^(orthodox-)?easter(-sunday|-monday)?$/,
  goodFriday: /^(orthodox-)?good-friday$/,
  palmSunday: /^(orthodox-)?palm-sunday$/,
  eidAlFitr: /^eid-al-fitr$/,
  eidAlAdha: /^eid-al-adha$/,
  ramadan: /^ramadan$/,
  mawlid: /^mawlid$/,
  diwali: /^diwali$/,
  holi: /^holi$/,
  roshHashanah: /^rosh-hashanah$/,
  yomKippur: /^yom-kippur$/,
  hanukkah: /^hanukkah$/,
  passover: /^passover$/,
  vesak: /^vesak$/,
  gurpurab: /^guru-nanak-jayanti$/,
  newYear: /^new-years-day$/,
  newYearsEve: /^new-years-eve$/,
  chineseNewYear: /^chinese-new-year$/,
  valentine: /^valentines-day$/,
  mothers: /^(\w\w-)?mother(s-day|ing-sunday)/,
  fathers: /^(\w\w-)?fathers-day/,
  children: /^(\w\w-)?childrens-day/,
  worldChildren: /^world-childrens-day$/,
  teachers: /^(\w\w-|world-)?teachers-day/,
  workers: /^labour-day(-first-monday-of-may)?$/,
  women: /^international-womens-day$/,
};

/** "Nigeria at 67" suits a young state. An old one is far older than its Independence Day. */
const YOUNG_STATES_FROM = 1945;

/** The post has its date already. */
const DATE_RULE = /, on the (first|second|third|fourth|last) \w+day (of|in) \w+(?=\.)/;

/** Causes that a church would pray for. A solstice or a patent is not one. */
const PRAYED_FOR: readonly Topic[] = ['health', 'rights', 'peace', 'family', 'education', 'faith'];

/** The catalogue's notes often leave out their subject: "Marks the…". */
const BARE_VERB =
  /^(Marks|Celebrates|Promotes|Honours|Remembers|Draws|Recognises|Calls|Recalls|Encourages|Thanks|Supports|Stands|Teaches|Urges|Invites|Explains|Affirms|Reaffirms|Mourns|Highlights|Commemorates|Opposes|Defends|Asks|Acknowledges|Campaigns|Closes|Opens|Brings|Spreads|Speaks|Presses|Focuses|Restates|Joins|Works|Falls|Began) /;

/** "Happy Day of the Sea" is not English. */
const UNGREETABLE = /^(?!International|World|Feast).* of |\b(Anniversary|Birthday|Awareness)\b/;

const curled = (text: string) => text.replace(/(^|\s)'/g, '$1‘').replace(/'/g, '’');

/** Another country's fun day is not "national" to the page's readers. */
function plainName({ observance: { name, kind }, isKeptAtHome }: Occasion): string {
  const plain = curled(name.replace(/ \(.*\)$/, ''));
  return kind === 'fun' && !isKeptAtHome ? plain.replace(/^National /, '') : plain;
}

/** The first sentence of the catalogue's note. The rest is history, which a post can do without. */
function factOf({ about, observance }: Occasion): string {
  if (!about) return '';
  const first = /^.*?[a-z\d)]{2}\.(?= [A-Z])/.exec(about)?.[0] ?? about;
  const span = (['Week', 'Month'] as const).find((word) => observance.name.endsWith(word)) ?? 'Day';
  return curled(first.replace(DATE_RULE, '')).replace(BARE_VERB, (verb) =>
    t(`posts.wording.this${span}`, { verb: verb.toLowerCase() })
  );
}

function sentimentOf(day: Observance, audience: Audience | null): string {
  const [topic] = day.topics;
  if (day.tone === 'contested') return '';
  if (day.religion) {
    const isOwn = audience === 'church' && day.religion === 'christian';
    return t(`posts.wording.${isOwn ? 'parish' : 'faithful'}.${day.tone}`);
  }
  if (day.tone === 'solemn') {
    const cause = topic === 'remembrance' || topic === 'health' ? topic : 'other';
    return t(`posts.wording.solemn.${audience === 'church' ? 'church' : cause}`);
  }
  return topic ? t(`posts.wording.${day.tone}.${topic}`) : t('posts.wording.holiday');
}

/** A page speaks in its own voice only on secular days that are not grave. */
function signOffOf({ tone, religion, topics }: Observance, audience: Audience | null): string {
  if (!audience || religion || topics.length === 0 || topics.includes('remembrance')) return '';
  if (tone === 'festive') return t(`posts.wording.signOffs.${audience}.festive`);
  if (tone !== 'neutral' || audience === 'business') return '';
  const isApt = audience !== 'church' || PRAYED_FOR.includes(topics[0]!);
  return isApt ? t(`posts.wording.signOffs.${audience}.neutral`) : '';
}

/** As many of the sentences as fit a post, the last giving way first. */
function joined(...sentences: string[]): string {
  const text = sentences.filter(Boolean).join(' ');
  return characterCount(text) <= PostLimits.body ? text : joined(...sentences.slice(0, -1));
}

function feastWording(feast: Feast, day: Observance, audience: Audience | null) {
  const isPreached = audience === 'church' && (feast === 'christmas' || feast === 'easter');
  return {
    title: t(`posts.wording.feasts.${feast}.title`),
    body: isPreached
      ? t(`posts.wording.parish.${feast}`)
      : joined(t(`posts.wording.feasts.${feast}.body`), signOffOf(day, audience)),
  };
}

/** The title and body first offered. Only a festive day is ever called happy. */
export function wordingFor(occasion: Occasion, audience: Audience | null) {
  const { observance: day, nation, isKeptAtHome } = occasion;
  const feast = (Object.keys(FEASTS) as Feast[]).find((key) => FEASTS[key].test(day.id));
  // Where Easter has been and gone, a plain "Happy Easter" reads as a mistake.
  const needsFullName = day.id.startsWith('orthodox-') && !isKeptAtHome;
  if (feast && !needsFullName && (day.religion || day.tone === 'festive')) {
    return feastWording(feast, day, audience);
  }

  const name = plainName(occasion);
  const isGreeted =
    day.tone === 'festive' && !day.topics.includes('remembrance') && !UNGREETABLE.test(name);
  const title = isGreeted ? t('posts.wording.happy', { name }) : name;
  const sentiment = sentimentOf(day, audience);
  const signOff = signOffOf(day, audience);
  const age = ageOf(occasion);
  if (nation && age && name === 'Independence Day' && (day.originYear ?? 0) >= YOUNG_STATES_FROM) {
    return {
      title: t('posts.wording.nationAt', { country: nation.name, age }),
      body: joined(`${title}!`, sentiment, signOff),
    };
  }
  const fact = factOf(occasion);
  return { title, body: fact ? joined(fact, signOff || sentiment) : joined(sentiment, signOff) };
}
