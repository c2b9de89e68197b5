/** `copied`: the record was added with new ids, because the local record with its id differs. */
export type RestoreOutcome = 'added' | 'copied' | 'unchanged';
