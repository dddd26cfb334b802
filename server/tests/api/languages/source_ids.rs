//! Compares the message names in `src/` with the English messages.

use std::{collections::BTreeSet, fs};

use regex_lite::Regex;
use sterna_server::i18n::Language;

use super::messages::{list_files, load_messages};

const ERROR_CONSTRUCTOR: &str =
    r"(?:ApiError::(?:unauthorized|forbidden|conflict|unprocessable|unavailable)\(|::new\(\s*StatusCode::\w+,)";

/// The text of each source file, without its unit tests, attributes and comments.
fn load_sources() -> Vec<String> {
    let is_code = |line: &&str| !["#[", "//"].iter().any(|prefix| line.trim_start().starts_with(prefix));
    list_files("src")
        .iter()
        .map(|path| fs::read_to_string(path).unwrap())
        .map(|text| text.lines().take_while(|line| *line != "#[cfg(test)]").filter(is_code).collect())
        .collect()
}

/// The first capture group of each match of `pattern`. Panics when nothing matches.
fn collect_captures(sources: &[String], pattern: &str) -> BTreeSet<String> {
    let regex = Regex::new(pattern).unwrap();
    let captures: BTreeSet<_> =
        sources.iter().flat_map(|source| regex.captures_iter(source)).map(|groups| groups[1].to_owned()).collect();
    assert!(!captures.is_empty(), "pattern {pattern} matches no source file");
    captures
}

fn assert_english_has(ids: impl Iterator<Item = String>) {
    let messages = load_messages(Language::En);
    let missing: Vec<_> = ids.filter(|id| !messages.contains_key(id)).collect();
    assert!(missing.is_empty(), "locales/en lacks {missing:?}");
}

#[test]
fn every_error_code_has_a_message() {
    let codes = collect_captures(&load_sources(), &format!(r#"{ERROR_CONSTRUCTOR}\s*"(\w+)""#));
    assert_english_has(codes.iter().map(|code| format!("error-{code}")));
}

#[test]
fn every_mail_template_has_a_subject() {
    let templates = collect_captures(&load_sources(), r#"enqueue_template\([^";]*,\s*"(\w+)",\s*&"#);
    assert_english_has(templates.iter().map(|template| format!("mail-{template}-subject")));
}

#[test]
fn every_notification_kind_has_a_title() {
    let pattern = r#"(?:NewNotification \{\s*kind:|notify_admins\([^,]+,)\s*"(\w+)""#;
    let kinds = collect_captures(&load_sources(), pattern);
    assert_english_has(kinds.iter().map(|kind| format!("notification-{kind}-title")));
}

/// Covers names that reach the call through a variable: in a file that sends messages, every snake_case
/// literal must name an error, a notification or a mail.
#[test]
fn every_name_in_a_file_that_sends_messages_has_a_message() {
    let sender = Regex::new(&format!("{ERROR_CONSTRUCTOR}|NewNotification|notify_|enqueue_template")).unwrap();
    let sources: Vec<_> = load_sources().into_iter().filter(|source| sender.is_match(source)).collect();
    let names = collect_captures(&sources, r#""([a-z]+(?:_[a-z0-9]+)+)""#);

    let messages = load_messages(Language::En);
    let known_names = messages.keys().filter_map(|id| id.split('-').nth(1)).map(str::to_owned).collect();
    assert_eq!(&names - &known_names, BTreeSet::new(), "locales/en has no message for these names");
}

#[test]
fn every_title_and_subject_has_a_body() {
    let messages = load_messages(Language::En);
    let stems = messages.keys().filter_map(|id| id.strip_suffix("-title").or(id.strip_suffix("-subject")));
    assert_english_has(stems.map(|stem| format!("{stem}-body")));
}
