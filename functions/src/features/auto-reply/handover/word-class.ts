import type { TermList } from '@server/infrastructure/lexicon/lexicon';

export type WordClass =
  /** A person whom a customer names only to reach them: an employee, the manager. */
  | 'staff'
  /** A team whose name is also an ordinary noun: support, reception. */
  | 'department'
  /** A person whom a customer may also book or ask about: the doctor, the driver. */
  | 'professional'
  | 'human'
  | 'someone'
  /** Someone, or a quantity: واحد. */
  | 'one'
  | 'bot'
  /** The bot, or a product that a shop sells. */
  | 'machine'
  | 'real'
  | 'useless'
  | 'want'
  /** A modal or a question word that introduces a request: can, how, let. */
  | 'can'
  | 'exists'
  /** The customer talks: "I speak", "speaking". */
  | 'talk'
  /** The other party talks: "replies", "calls". */
  | 'respond'
  /** A verb whose attached pronoun names both parties: "he talks to me", "I talk to him". */
  | 'converse'
  /** Work for which a customer wants a person without talking to them: delivering, installing. */
  | 'task'
  | 'language'
  /** A transfer whose object may be money. */
  | 'transfer'
  | 'transferMe'
  | 'fetch'
  | 'callMe'
  | 'not'
  /** A negation that is complete without a verb: "no need", "without". */
  | 'refuse'
  | 'stop'
  /** Marks the next verb as a report or a plan: "I was", "I will". */
  | 'narration'
  /** "And get back to you": the customer will consult a person on their own side. */
  | 'getBack'
  | 'yesterday'
  | 'when'
  | 'with'
  | 'from'
  | 'or'
  | 'my'
  | 'mine'
  /** Starts a new clause. */
  | 'boundary'
  /** Has no effect on the request: articles, pronouns, courtesies. */
  | 'filler'
  /** An unlisted word in Latin script. */
  | 'latin'
  | 'other';

export type Vocabulary = [WordClass, TermList][];
