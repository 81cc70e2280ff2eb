import type { en } from './en';

type WithStringValues<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : WithStringValues<Messages[Key]>;
};

/** The keys of one feature's English messages, which every other language must define. */
export type Translation<Feature extends keyof typeof en> = WithStringValues<(typeof en)[Feature]>;
