// Hermes has no Intl.PluralRules. Without it i18next applies English rules to every language.
// Unlike the FormatJS polyfill, this one does not need Intl.Locale, which Hermes also lacks.
import 'intl-pluralrules';
