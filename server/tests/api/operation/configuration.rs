use std::path::Path;

use ledgerline_server::config::Config;
use ledgerline_server::mail::Mailer;

use crate::support::build_environment;

fn get_startup_error(name: &str, value: &str) -> String {
    let environment = build_environment(Path::new("media"), &[(name, value)]);
    let result = Config::from_environment(&environment).and_then(|config| Mailer::new(&config));
    format!("{:#}", result.err().expect("the value was accepted"))
}

#[test]
fn a_missing_variable_is_named() {
    let required_names = [
        "LISTEN_ADDRESS",
        "PUBLIC_URL",
        "JWT_SECRET",
        "MEDIA_DIRECTORY",
        "SMTP_URL",
        "MAIL_FROM",
        "SUPPORT_EMAIL",
    ];
    for name in required_names {
        assert_eq!(get_startup_error(name, ""), format!("{name} is not set"));
    }
}

#[test]
fn an_invalid_variable_is_named_without_its_value() {
    let invalid_variables = [
        ("LISTEN_ADDRESS", "8080"),
        ("PUBLIC_URL", "localhost:8080"),
        ("JWT_SECRET", "too-short"),
        ("SMTP_URL", "user:password@mail.school.test"),
        ("MAIL_FROM", "ledger"),
        ("REQUEST_TIMEOUT_SECONDS", "0"),
        ("CORS_ALLOWED_ORIGINS", "*"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", "AA:BB"),
        ("ANDROID_PACKAGE_NAME", "without.fingerprints"),
    ];
    for (name, value) in invalid_variables {
        let error = get_startup_error(name, value);
        assert!(error.contains(name) && !error.contains(value), "{error}");
    }
}
