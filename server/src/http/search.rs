use serde::Deserialize;
use utoipa::IntoParams;

/// Longer than any searched text, and far below SQLite's limit on the length of a pattern.
const MAX_PATTERN_TERM_LENGTH: usize = 1000;
const TRIGRAM_LENGTH: usize = 3;
/// Surrounds each character of the second copy of an indexed text.
const SEPARATOR: char = '\u{1f}';

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchQuery {
    /// Text that a row must contain, in any letter case.
    pub search: Option<String>,
}

impl SearchQuery {
    /// The trimmed text in lower case, for SQL's `instr`. Every row contains the empty term.
    pub fn get_term(&self) -> String {
        self.search.as_deref().unwrap_or_default().trim().to_lowercase()
    }

    /// The term as a pattern for `GLOB` on a search table.
    pub fn get_pattern(&self) -> String {
        build_search_pattern(&self.get_term())
    }

    /// The term as a pattern for `GLOB` on text that is stored in any letter case, since SQLite folds only ASCII.
    pub fn get_case_insensitive_pattern(&self) -> String {
        let term = self.search.as_deref().unwrap_or_default().trim();
        let characters: String = term.chars().take(MAX_PATTERN_TERM_LENGTH).map(build_character_pattern).collect();
        format!("*{characters}*")
    }
}

/// The `GLOB` pattern of `character` in either case.
fn build_character_pattern(character: char) -> String {
    match character {
        // Turkish pairs these differently from other languages.
        'i' | 'I' | 'ı' | 'İ' => "[iIıİ]".to_owned(),
        '*' | '?' | '[' => format!("[{character}]"),
        // SQLite would end the pattern here.
        '\0' => char::REPLACEMENT_CHARACTER.to_string(),
        _ if character.is_alphabetic() => {
            // The upper case of a letter such as ß has two characters, which one pair of brackets cannot match.
            let cases = [character.to_lowercase().to_string(), character.to_uppercase().to_string()];
            let single_characters: String = cases.into_iter().filter(|case| case.chars().count() == 1).collect();
            format!("[{character}{single_characters}]")
        }
        _ => character.to_string(),
    }
}

/// The `GLOB` pattern of any text that contains `term`, as the view `search_texts` encodes it.
pub fn build_search_pattern(term: &str) -> String {
    let characters: Vec<char> = term.chars().take(MAX_PATTERN_TERM_LENGTH).map(encode_character).collect();
    match characters[..] {
        [only] => format!("*{SEPARATOR}{only}{SEPARATOR}*"),
        // Without the first separator, the end of the text and the start of its copy would match.
        [first, second] => format!("*[{SEPARATOR}]{first}{SEPARATOR}{second}*"),
        _ => format!("*{}*", bracket_domain(&characters)),
    }
}

fn encode_character(character: char) -> char {
    match character {
        '*' => '＊',
        '?' => '？',
        '[' => '［',
        // SQLite would end the pattern at a NUL.
        '\0' | SEPARATOR => char::REPLACEMENT_CHARACTER,
        _ => character,
    }
}

/// A character in brackets is matched but not looked up in the trigram index. An e-mail address's domain is written
/// that way, because so many rows share it that its trigrams cost more than they exclude.
fn bracket_domain(characters: &[char]) -> String {
    let domain_start =
        characters.iter().position(|character| *character == '@').filter(|index| *index >= TRIGRAM_LENGTH);
    let mut pattern = String::new();
    for (index, &character) in characters.iter().enumerate() {
        if domain_start.is_some_and(|start| index > start) && character.is_alphanumeric() {
            pattern.extend(['[', character, ']']);
        } else {
            pattern.push(character);
        }
    }
    pattern
}
