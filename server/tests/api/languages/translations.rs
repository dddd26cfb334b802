use std::collections::BTreeSet;

use sterna_server::i18n::Language;
use strum::IntoEnumIterator;

use super::messages::{Message, load_messages};

const PLURAL_CATEGORIES: [&str; 3] = ["one", "few", "many"];

/// The CLDR categories besides `other` that change the wording after a whole number.
fn list_plural_categories(language: Language) -> &'static [&'static str] {
    match language {
        Language::Ru => &PLURAL_CATEGORIES,
        Language::En | Language::Es | Language::Pt => &["one"],
        Language::Zh | Language::Tr | Language::Ko | Language::Vi => &[],
    }
}

/// Calls `check` with the language, the id, the English message and its translation.
fn check_translations(check: impl Fn(Language, &str, &Message, &Message)) {
    let english = load_messages(Language::En);
    for language in Language::iter() {
        for (id, translation) in load_messages(language) {
            if let Some(original) = english.get(&id) {
                check(language, &id, original, &translation);
            }
        }
    }
}

#[test]
fn every_language_has_exactly_the_english_ids() {
    let list_ids = |language| load_messages(language).into_keys().collect::<BTreeSet<_>>();
    let english_ids = list_ids(Language::En);
    for language in Language::iter() {
        let ids = list_ids(language);
        let (missing, extra) = (&english_ids - &ids, &ids - &english_ids);
        assert!(missing.is_empty() && extra.is_empty(), "{language}: missing {missing:?}, extra {extra:?}");
    }
}

#[test]
fn every_message_has_its_variants_and_plural_forms() {
    check_translations(|language, id, original, translation| {
        let mut expected: BTreeSet<&str> = original.placeholders.keys().map(String::as_str).collect();
        if expected.remove("one") {
            expected.extend(list_plural_categories(language));
        }
        let actual: BTreeSet<&str> = translation.placeholders.keys().map(String::as_str).collect();
        assert_eq!(actual, expected, "variants of {id} in {language}");
    });
}

#[test]
fn every_variant_has_the_english_placeholders() {
    check_translations(|language, id, original, translation| {
        for (key, placeholders) in &translation.placeholders {
            // Russian `one` also covers 21, so each plural form needs the placeholders of `other`.
            let english_key = if PLURAL_CATEGORIES.contains(&key.as_str()) { "other" } else { key };
            assert_eq!(Some(placeholders), original.placeholders.get(english_key), "{id} [{key}] in {language}");
        }
    });
}
