type RussianPlurals<English> = {
  [Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${'few' | 'many'}` : never]: string;
};

/** The shape of a Russian file: every English key, and the two further plural forms. */
export type Translated<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translated<English[Key]>;
} & RussianPlurals<English>;
