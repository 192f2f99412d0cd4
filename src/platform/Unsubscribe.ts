/** Removes the listener, timer or subscription whose registration returned it. */
export type Unsubscribe = () => void;
