import type * as en from './en';

type EnglishCatalog = typeof en;

/** Chinese has a single plural form, so it has no `_one` keys. */
type WithoutSingular<Messages> = Messages extends string
  ? string
  : { [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: WithoutSingular<Messages[Key]> };

/** The shape of a translation of the English catalog. */
export type Catalog = WithoutSingular<EnglishCatalog>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishCatalog };
  }
}
