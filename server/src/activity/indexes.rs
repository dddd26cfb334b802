use super::ActivityFilter;

/// Left to itself, SQLite can prefer `activity_by_user` for the cursor's range and read the whole history.
pub fn choose_index(filter: &ActivityFilter) -> &'static str {
    match (filter.category, &filter.symbol) {
        (None, None) => "activity_by_user",
        (Some(_), None) => "activity_by_category",
        (None, Some(_)) => "activity_by_symbol",
        (Some(_), Some(_)) => "activity_by_category_and_symbol",
    }
}
