use chrono::NaiveDate;

use crate::{
    error::{ApiError, ApiResult},
    http::parse_text,
    time::Timestamp,
    uploads::{Image, UploadForm},
};

const MIN_AGE_YEARS: u32 = 18;
const MAX_AGE_YEARS: u32 = 120;
const MAX_NAME_LENGTH: usize = 200;

/// What a user submits for verification.
pub struct Identity {
    pub legal_name: String,
    pub date_of_birth: NaiveDate,
    pub id_photo: Image,
    pub selfie: Image,
}

impl Identity {
    pub(super) fn parse(form: &UploadForm, now: Timestamp) -> ApiResult<Self> {
        Ok(Self {
            legal_name: parse_legal_name(form.get_text("legalName")?)?,
            date_of_birth: parse_date_of_birth(form.get_text("dateOfBirth")?, now.to_date_time().date_naive())?,
            id_photo: form.get_image("idPhoto")?,
            selfie: form.get_image("selfie")?,
        })
    }
}

/// Lowers the case of any script, and treats Turkish dotted and dotless I as the same letter.
pub(super) fn fold_case(text: &str) -> String {
    text.replace(['İ', 'ı'], "i").to_lowercase()
}

/// Accepts any script and a single name, and collapses white space.
fn parse_legal_name(text: &str) -> ApiResult<String> {
    let name = parse_text("legalName", text, MAX_NAME_LENGTH)?;
    if !name.chars().any(char::is_alphabetic) {
        return Err(ApiError::unprocessable("legal_name_invalid", format!("legalName {name:?} has no letter")));
    }
    Ok(name.split_whitespace().collect::<Vec<_>>().join(" "))
}

fn parse_date_of_birth(text: &str, today: NaiveDate) -> ApiResult<NaiveDate> {
    let build_error = || {
        let detail = format!("dateOfBirth must be YYYY-MM-DD within the last {MAX_AGE_YEARS} years, got {text:?}");
        ApiError::unprocessable("date_of_birth_invalid", detail)
    };
    let date: NaiveDate = text.trim().parse().map_err(|_| build_error())?;
    match today.years_since(date) {
        Some(MIN_AGE_YEARS..=MAX_AGE_YEARS) => Ok(date),
        Some(age @ ..MIN_AGE_YEARS) => {
            let detail = format!("dateOfBirth {date} gives an age of {age}, expected at least {MIN_AGE_YEARS}");
            Err(ApiError::unprocessable("too_young", detail).with_argument("age", i64::from(MIN_AGE_YEARS)))
        }
        _ => Err(build_error()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error_code(date_of_birth: &str, today: &str) -> Option<&'static str> {
        parse_date_of_birth(date_of_birth, today.parse().unwrap()).err().map(|error| error.code)
    }

    #[test]
    fn eighteenth_birthday_is_the_first_accepted_day() {
        assert_eq!(get_error_code("2008-06-15", "2026-06-14"), Some("too_young"));
        assert_eq!(get_error_code("2008-06-15", "2026-06-15"), None);
    }

    #[test]
    fn leap_day_birthday_counts_from_the_first_of_march() {
        assert_eq!(get_error_code("2008-02-29", "2026-02-28"), Some("too_young"));
        assert_eq!(get_error_code("2008-02-29", "2026-03-01"), None);
    }

    #[test]
    fn impossible_date_is_refused() {
        for text in ["1990-02-30", "2030-01-01", "90-01-02", "01/02/1990", ""] {
            assert_eq!(get_error_code(text, "2026-06-15"), Some("date_of_birth_invalid"), "{text:?}");
        }
    }

    #[test]
    fn name_in_any_script_is_accepted() {
        for name in ["Nguyễn Văn An", "김민준", "Seán O’Brien-Çelik", "Sukarno"] {
            assert_eq!(parse_legal_name(name).unwrap(), name);
        }
    }

    #[test]
    fn white_space_in_a_name_is_collapsed() {
        assert_eq!(parse_legal_name(" Ada \n Lovelace ").unwrap(), "Ada Lovelace");
    }

    #[test]
    fn name_without_a_letter_is_refused() {
        assert_eq!(parse_legal_name("1234").unwrap_err().code, "legal_name_invalid");
    }
}
