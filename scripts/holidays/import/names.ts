import { substituteName, type Flag } from '../entries';

const SUBSTITUTE_LABEL =
  / \((observed|in lieu|substitute day)\)|^(Day off for|Alternative holiday for|Compensatory rest day for|Monday following) /g;

/** These mark a substitute in some countries and name a day of its own in others. */
const DOUBTFUL_LABEL = /^Day after the /;

const AMERICAN_SPELLING = 'AS FM GU LR MH MP PH PR PW UM US VI'.split(' ');

/** Turns the labels in one of the package's names into flags. */
export function readName(country: string, label: string, substitute: boolean) {
  const flags: Flag[] = /estimated\)/.test(label) ? ['estimated'] : [];
  let name = label.replace(/ \(estimated\)|, estimated(?=\))/g, '').replaceAll("'", '’');
  if (!AMERICAN_SPELLING.includes(country)) {
    name = name.replace(/\bLabor\b/, 'Labour').replace('Defense', 'Defence');
  }
  if (name.startsWith('Day off (substituted')) {
    return { name: 'Bridge Day', flags: [...flags, 'substitute' as const] };
  }
  let feast = name.replace(SUBSTITUTE_LABEL, '');
  if (substitute && feast === name) feast = name.replace(DOUBTFUL_LABEL, '');
  if (substitute || feast !== name) flags.push('substitute');
  return { name: feast === name ? name : substituteName(feast), flags };
}
