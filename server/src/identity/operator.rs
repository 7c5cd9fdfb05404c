//! Account operations for the command line.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::users::models::NewUser;
use super::{PasswordHasher, Role, passwords, users};
use crate::validation::parse_email;

pub async fn create_user(
    pool: &PgPool,
    email: &str,
    display_name: &str,
    role: Role,
    password: String,
) -> anyhow::Result<()> {
    let new_user = NewUser::parse(display_name, email, role)?;
    let hasher = PasswordHasher::default();
    let password_hash = hasher.hash_new_password("password", password).await?;

    let mut db_transaction = pool.begin().await?;
    users::queries::insert_user(&mut db_transaction, &new_user, Some(&password_hash)).await?;
    Ok(db_transaction.commit().await?)
}

pub async fn reset_password(
    pool: &PgPool,
    email: &str,
    password: String,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let email = parse_email(email)?;
    let hasher = PasswordHasher::default();
    let password_hash = hasher.hash_new_password("password", password).await?;

    let mut db_transaction = pool.begin().await?;
    let user = users::queries::lock_user_by_email(&mut db_transaction, &email, now)
        .await?
        .with_context(|| format!("no user has the email {email}"))?;
    passwords::queries::replace_password(&mut db_transaction, &user, &password_hash, None).await?;
    Ok(db_transaction.commit().await?)
}
