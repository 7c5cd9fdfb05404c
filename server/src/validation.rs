//! Rules for text input. Lengths count characters, as PostgreSQL's `char_length` does.

use crate::error::{ApiError, ApiResult};

const MAX_EMAIL_LENGTH: usize = 254;

/// Trims `value`, and returns `None` if it is absent or blank.
pub fn parse_optional_text(
    field: &str,
    value: Option<&str>,
    max_length: usize,
) -> ApiResult<Option<String>> {
    let text = value.unwrap_or_default().trim();
    // PostgreSQL's text type cannot store NUL.
    if text.contains('\0') {
        let message = format!("{field} must not contain a NUL character");
        return Err(ApiError::invalid_value(field, message));
    }
    if text.chars().count() > max_length {
        let message = format!("{field} must have at most {max_length} characters");
        return Err(ApiError::invalid_value(field, message));
    }
    Ok((!text.is_empty()).then(|| text.to_owned()))
}

/// Trims `value`, and rejects it if it is blank.
pub fn parse_text(field: &str, value: &str, max_length: usize) -> ApiResult<String> {
    parse_optional_text(field, Some(value), max_length)?
        .ok_or_else(|| ApiError::invalid_value(field, format!("{field} must not be blank")))
}

/// Like [`parse_text`], for one line: each run of whitespace becomes a single space.
pub fn parse_name(field: &str, value: &str, max_length: usize) -> ApiResult<String> {
    let words: Vec<&str> = value.split_whitespace().collect();
    parse_text(field, &words.join(" "), max_length)
}

/// Returns the `email` field trimmed and in lower case, as it is stored and compared.
pub fn parse_email(value: &str) -> ApiResult<String> {
    let email = parse_text("email", value, MAX_EMAIL_LENGTH)?.to_lowercase();
    match email.parse::<lettre::Address>() {
        Ok(address) if address.domain().contains('.') => Ok(email),
        _ => Err(ApiError::invalid_value(
            "email",
            "email must have the form name@example.com",
        )),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn blank_optional_text_is_absent() {
        assert_eq!(parse_optional_text("note", Some(" \n"), 5).unwrap(), None);
    }

    #[test]
    fn blank_required_text_is_rejected() {
        assert!(parse_text("name", " \t", 5).is_err());
    }

    #[test]
    fn length_counts_characters_after_trimming() {
        assert_eq!(parse_text("name", " 新é🎻 ", 3).unwrap(), "新é🎻");
        assert!(parse_text("name", "abcd", 3).is_err());
    }

    #[test]
    fn nul_is_rejected() {
        assert!(parse_text("name", "a\0b", 5).is_err());
    }

    #[test]
    fn a_name_becomes_one_line() {
        assert_eq!(parse_name("name", " Ana \r\n Ruiz", 9).unwrap(), "Ana Ruiz");
    }

    #[test]
    fn an_email_is_trimmed_and_lowercased() {
        assert_eq!(
            parse_email(" Ana+1@School.TEST ").unwrap(),
            "ana+1@school.test"
        );
    }

    #[test]
    fn a_mistyped_email_is_rejected() {
        for email in [
            "ana",
            "ana@school",
            "ana@school.",
            "a b@school.test",
            "ana@school,test",
            "a@b.test\nBcc: c@d.test",
        ] {
            assert!(parse_email(email).is_err(), "{email} was accepted");
        }
    }
}
