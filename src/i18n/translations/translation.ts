import type { en } from './en';

type WithoutSingulars<Strings> = {
  [Key in keyof Strings as Exclude<Key, `${string}_one`>]: Strings[Key] extends string
    ? string
    : WithoutSingulars<Strings[Key]>;
};

/** Every English key except the singular forms, which Japanese, Korean and Chinese do not have. */
export type Translation = WithoutSingulars<typeof en>;
