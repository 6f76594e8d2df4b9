// Browsers implement Intl.PluralRules.
export {};
