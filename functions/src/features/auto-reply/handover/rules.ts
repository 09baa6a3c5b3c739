import type { Rewrite } from '@server/infrastructure/lexicon/rewrites';

// Every pattern below matches a sequence of `WordClass` names, each followed by one space.

const PERSON = '(staff|human|someone|department)';
const ANY_PERSON = `(${PERSON}|professional)`;
const VERB_CHAIN = '((can|talk|transfer|transferMe|fetch|respond|with|exists|not|refuse) ){0,4}';
/** An optional "from your branch". */
const ORIGIN = '(from (\\w+ ){1,2})?';

/** Applied in order: noun phrases shrink to one class, then whatever is declined or only narrated is removed. */
export const REWRITES: Rewrite[] = [
  // "Give me one" orders an item.
  [/(want|fetch) one boundary /g, 'other boundary '],
  [/\bone /g, 'someone '],
  [/(?<=talk |talk with |(staff|human|someone) (not|or) )machine /g, 'bot '],
  [/\b(\w+ )\1+/g, '$1'],
  [/(real (someone|human) |(someone|human|department) real |someone human |human department )/g, 'human '],
  [/(someone (from )?)?((real|human|department) ){0,2}staff ((real|human|staff|department) ){0,2}/g, 'staff '],
  [/someone (from )?department /g, 'staff '],
  [/my (staff|professional|department) |(staff|professional) mine /g, 'other '],
  // "A human or a bot?" asks who is answering.
  [/(staff|human|someone) or (with )?bot |bot or (with )?(staff|human|someone) /g, 'other '],
  [/talk (\w+ ){1,5}getBack /g, 'other '],
  [/narration (talk|transfer|respond) /g, 'other '],
  // The past tense is spelled like the imperative: "the doctor referred me", "they called me yesterday".
  [/(?<=boundary )(staff|professional) transferMe |(callMe|transferMe) yesterday /g, 'other '],
  [/(talk|respond) language /g, 'other '],
  // "I can't talk to anyone" describes a symptom.
  [/not can talk (with )?someone /g, 'other '],
  [/not want /g, 'refuse '],
  [/not (?=talk|transfer|callMe|fetch)/g, 'refuse '],
  // A refusal covers its verbs and one person, so that a later request in the same clause still counts.
  [
    new RegExp(`refuse ${VERB_CHAIN}(${ANY_PERSON} (with )?(respond |converse |callMe )?|callMe )`, 'g'),
    'other boundary ',
  ],
];

export const REQUEST_PATTERNS: RegExp[] = [
  // "Talk to the manager."
  /talk (with )?(staff|human|department|professional) /,
  /(want|can) talk (with )?from (staff|human|department) /,
  /(boundary|want|can|with|exists) talk (with )?someone /,
  // "Transfer me to an employee."
  /transferMe with (staff|human|department|professional|someone) /,
  /transfer (\w+ )?with (staff|human|department) /,
  /transferMe (staff|human|department) boundary /,
  // "I want an employee", unless a task or an English noun follows: "to install it", "discount".
  /(want|fetch) (staff|human) (?!task|latin)/,
  /(want|fetch) with (staff|human) (boundary|from) /,
  /(want|fetch|can|exists) (staff|human) boundary /,
  /exists human (?!task|latin)/,
  /(want|fetch) (department|someone) boundary /,
  // "Can someone reply?"
  new RegExp(`(want|fetch|can|exists) (with )?${PERSON} ${ORIGIN}(with |can )?(respond|talk|callMe) (?!(with )?when)`),
  new RegExp(`${PERSON} ${ORIGIN}(can )?converse (?!when)`),
  /want from (respond|converse) /,
  /(want|can) professional (respond|converse|callMe) (?!(with )?when)/,
  new RegExp(`boundary (human|someone) ${ORIGIN}(respond|callMe) `),
  /boundary staff (respond|callMe) (with )?boundary /,
  new RegExp(`(want|can) (respond|converse) (with )?${ANY_PERSON} (?!when)`),
  // "Call me."
  /(boundary|want|can|fetch) callMe (?!when|latin|staff|professional|someone)/,
  // "I don't want a bot."
  /(refuse|stop) ((talk|with|from) ){0,3}bot /,
  /boundary not (can talk (with )?)?bot boundary /,
  /bot useless |useless bot /,
  /(staff|human|someone) (boundary )?not bot /,
  // The whole message is the noun.
  /^boundary ((staff|human) (boundary )?){1,5}$/,
];
