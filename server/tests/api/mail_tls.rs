//! The real binary sends mail, because a process reads its trusted certificates from its environment.

use std::process::Stdio;
use std::sync::Arc;

use base64::prelude::{BASE64_STANDARD, Engine};
use sqlx::{ConnectOptions, PgPool};
use tempfile::NamedTempFile;
use tokio::process::Command;
use tokio_rustls::TlsAcceptor;
use tokio_rustls::rustls::ServerConfig;

use crate::identity::request_reset;
use crate::support::{SmtpEncryption, SmtpServer, TestApp, build_environment};

/// Returns the acceptor and its self-signed certificate.
fn build_tls_acceptor() -> (TlsAcceptor, NamedTempFile) {
    let key = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let certificate_file = NamedTempFile::new().unwrap();
    std::fs::write(&certificate_file, key.cert.pem()).unwrap();
    #[expect(deprecated, reason = "every constructor that uses ring is deprecated")]
    let config = ServerConfig::builder()
        .with_no_client_auth()
        .with_single_cert(
            vec![key.cert.into()],
            key.signing_key.serialize_der().try_into().unwrap(),
        )
        .unwrap();
    (Arc::new(config).into(), certificate_file)
}

async fn assert_mail_is_sent_with_password(
    pool: PgPool,
    smtp: &mut SmtpServer,
    smtp_url: &str,
    certificate_file: &NamedTempFile,
) {
    let app = TestApp::new(pool);
    request_reset(&app, &app.create_staff().await.email).await;
    let database_url = app.pool.connect_options().to_url_lossy();
    let variables = [
        ("DATABASE_URL", database_url.as_str()),
        ("SMTP_URL", smtp_url),
        ("SSL_CERT_FILE", certificate_file.path().to_str().unwrap()),
    ];

    let _process = Command::new(env!("CARGO_BIN_EXE_ledgerline-server"))
        .arg("serve")
        .envs(build_environment(&app.state.config.media_directory, &variables).0)
        .stdout(Stdio::null())
        .kill_on_drop(true)
        .spawn()
        .unwrap();

    assert_eq!(
        smtp.receive_mail().await.subject,
        "Reset your Ledgerline password"
    );
    let credentials = BASE64_STANDARD.encode("\0ledger\0p@ss/word");
    assert!(
        smtp.list_commands()
            .contains(&format!("AUTH PLAIN {credentials}"))
    );
}

#[sqlx::test]
async fn mail_is_sent_over_tls_with_a_percent_encoded_password(pool: PgPool) {
    let (acceptor, certificate_file) = build_tls_acceptor();
    let mut smtp = SmtpServer::start_with_encryption(SmtpEncryption::ImplicitTls(acceptor)).await;
    let smtp_url = smtp.url.replace("smtp://", "smtps://ledger:p%40ss%2Fword@");

    assert_mail_is_sent_with_password(pool, &mut smtp, &smtp_url, &certificate_file).await;
}

#[sqlx::test]
async fn starttls_precedes_the_password(pool: PgPool) {
    let (acceptor, certificate_file) = build_tls_acceptor();
    let mut smtp = SmtpServer::start_with_encryption(SmtpEncryption::StartTls(acceptor)).await;
    let smtp_url = smtp.url.replace("smtp://", "smtp://ledger:p%40ss%2Fword@") + "?tls=required";

    assert_mail_is_sent_with_password(pool, &mut smtp, &smtp_url, &certificate_file).await;

    // The first command is EHLO.
    assert_eq!(smtp.list_commands()[1], "STARTTLS");
}
