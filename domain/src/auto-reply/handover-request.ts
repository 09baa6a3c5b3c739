import { classifyWords } from './handover/classify-words';
import { applyRewrites, type Rewrite } from './lexicon/rewrites';

// Every pattern below matches a sequence of `WordClass` names, each followed by one space.

/** Applied in order: noun phrases shrink to one class, then whatever is declined or only narrated is removed. */
const REWRITES: Rewrite[] = [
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
  [/not can talk (with )?someone /g, 'other '],
  [/not want /g, 'refuse '],
  [/not (?=talk|transfer|callMe|fetch)/g, 'refuse '],
  [
    /refuse ((can|talk|transfer|transferMe|fetch|respond|with|exists|not|refuse) ){0,4}((staff|human|someone|department|professional) (with )?(respond |converse |callMe )?|callMe )/g,
    'other boundary ',
  ],
];

const REQUEST_PATTERNS: RegExp[] = [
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
  /(want|fetch|can|exists) (with )?(staff|human|someone|department) (from (\w+ ){1,2})?(with |can )?(respond|talk|callMe) (?!(with )?when)/,
  /(staff|human|someone|department) (from (\w+ ){1,2})?(can )?converse (?!when)/,
  /want from (respond|converse) /,
  /(want|can) professional (respond|converse|callMe) (?!(with )?when)/,
  /boundary (human|someone) (from (\w+ ){1,2})?(respond|callMe) /,
  /boundary staff (respond|callMe) (with )?boundary /,
  /(want|can) (respond|converse) (with )?(staff|human|someone|department|professional) (?!when)/,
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

/**
 * Recognises a plain request for a person, or a rejection of the assistant, in Arabic dialects, Arabizi or English.
 * It prefers precision: a request that it misses still reaches the model, which can hand over too.
 */
export function isHandoverRequest(text: string): boolean {
  const sequence = applyRewrites(['boundary', ...classifyWords(text), 'boundary', ''].join(' '), REWRITES);
  return REQUEST_PATTERNS.some((pattern) => pattern.test(sequence));
}
