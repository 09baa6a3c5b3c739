/** Firestore reserves ids of the form `__name__`. */
export const ID_PATTERN = /^(?!__.*__$)[\w-]{1,128}$/;

/** A stored document together with its document id. */
export type WithId<Data> = Data & { id: string };
