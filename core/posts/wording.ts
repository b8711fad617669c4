import type { postWording } from '@/constants/locales/en/postWording';
import { PostLimits } from '@/constants/posts/Picture';
import type { Observance } from '@/types/observance.types';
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
  children: /^(\w\w-|world-)?childrens-day/,
  teachers: /^(\w\w-|world-)?teachers-day/,
  workers: /^labour-day(-first-monday-of-may)?$/,
  women: /^international-womens-day$/,
};

/** "Nigeria at 67" suits a young state. An old one is far older than its Independence Day. */
const YOUNG_STATES_FROM = 1945;

/** How long a body can be before it crowds the art. */
const UNCROWDED = 175;

/** The catalogue's notes often leave out their subject: "Marks the…". */
const BARE_VERB =
  /^(Marks|Celebrates|Promotes|Honours|Remembers|Draws|Recognises|Calls|Recalls|Encourages|Thanks|Supports|Stands|Teaches|Urges|Invites|Explains|Affirms|Reaffirms|Mourns|Highlights|Commemorates|Opposes|Defends|Asks|Acknowledges|Campaigns|Closes|Opens|Brings|Spreads|Speaks|Presses|Focuses|Restates|Joins|Works|Falls) /;

/** "Happy Day of the Sea" is not English. */
const UNGREETABLE = /^(?!International|World|Feast).* of |\b(Anniversary|Birthday|Awareness)\b/;

const curled = (text: string) => text.replace(/(^|\s)'/g, '$1‘').replace(/'/g, '’');
const plainName = ({ name }: Observance) => curled(name.replace(/ \(.*\)$/, ''));

/** The catalogue's note, or just its first sentence if the whole needs more than `room`. */
function factOf(about: string | null, room: number): string {
  if (!about) return '';
  const first = /^.*?[a-z\d)]{2}\.(?= [A-Z])/.exec(about)?.[0];
  return curled(about.length > room && first ? first : about).replace(BARE_VERB, (verb) =>
    t('posts.wording.thisDay', { verb: verb.toLowerCase() })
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
  return tone === 'festive' || tone === 'neutral'
    ? t(`posts.wording.signOffs.${audience}.${tone}`)
    : '';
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
  const { observance: day, nation, about } = occasion;
  const feast = (Object.keys(FEASTS) as Feast[]).find((key) => FEASTS[key].test(day.id));
  if (feast && (day.religion || day.tone === 'festive')) return feastWording(feast, day, audience);

  const name = plainName(day);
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
  const closing = signOff || sentiment;
  const fact = factOf(about, UNCROWDED - closing.length);
  return { title, body: fact ? joined(fact, closing) : joined(sentiment, signOff) };
}
