use serde::Deserialize;
use utoipa::IntoParams;

/// Longer than any searched text, and far below SQLite's limit on the length of a pattern.
const MAX_PATTERN_TERM_LENGTH: usize = 1000;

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
}

/// The `GLOB` pattern of any text that contains `term`.
pub fn build_search_pattern(term: &str) -> String {
    let mut pattern = String::from('*');
    for character in term.chars().take(MAX_PATTERN_TERM_LENGTH) {
        match character {
            '*' | '?' | '[' => pattern.extend(['[', character, ']']),
            // SQLite would end the pattern here.
            '\0' => pattern.push(char::REPLACEMENT_CHARACTER),
            _ => pattern.push(character),
        }
    }
    pattern + "*"
}
