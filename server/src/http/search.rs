use serde::Deserialize;
use utoipa::IntoParams;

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
}
