import type { FlatNamespace, KeyPrefix, TFunction } from 'i18next';
import { use } from 'react';
import { i18n } from './i18n';
import { useLocale } from './locale.store';
import { WordingContext } from './wording.store';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];
type Translate = (key: string, options?: object) => string;

const translators: Record<string, { t: Translate }> = {};

/** A lookup in i18next is slow enough to delay a list, so a text without `options` is resolved once. */
function cacheTexts(translate: Translate): Translate {
  const texts: Record<string, string> = Object.create(null);
  return (key, options) => (options ? translate(key, options) : (texts[key] ??= translate(key)));
}

/** All components share one `t` per language and scope. A key without a namespace is in the first of `namespaces`. */
export function useTranslation<const Ns extends Namespaces = 'common', const Prefix extends KeyPrefix<Ns> = undefined>(
  namespaces?: Ns,
  { keyPrefix }: { keyPrefix?: Prefix } = {},
): { t: TFunction<Ns, Prefix> } {
  const locale = useLocale();
  const projectType = use(WordingContext);
  const namespace: FlatNamespace = typeof namespaces === 'string' ? namespaces : (namespaces?.[0] ?? 'common');
  const translator = (translators[[locale, projectType, namespace, keyPrefix].join()] ??= {
    t: cacheTexts(i18n.getFixedT(locale, namespace, keyPrefix as undefined) as Translate),
  });
  return translator as { t: TFunction<Ns, Prefix> };
}
