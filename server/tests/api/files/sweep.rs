use std::fs;

use chrono::TimeDelta;
use ledgerline_server::files::storage::MediaStorage;
use ledgerline_server::files::sweep_media;
use sqlx::PgPool;
use tempfile::NamedTempFile;
use uuid::Uuid;

use super::fixtures::{JPEG, count_stored_files, get_attachment_path, upload_file};
use crate::ledger::fixtures::TestSchool;

async fn sweep_after_days(school: &TestSchool, day_count: i64) {
    school.app.clock.advance_time(TimeDelta::days(day_count));
    sweep_media(&school.app.state).await.unwrap();
}

/// Stores a receipt with the nil id and no attachment, as an upload does whose commit fails.
fn store_unreferenced_file(school: &TestSchool) -> MediaStorage {
    let storage = MediaStorage::new(&school.app.state.config.media_directory);
    let file = NamedTempFile::new_in(storage.create_temporary_directory().unwrap()).unwrap();
    storage
        .persist_receipt(file.into_temp_path(), Uuid::nil())
        .unwrap();
    storage
}

#[sqlx::test]
async fn a_file_is_removed_a_week_after_its_last_reference(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();
    sweep_after_days(&school, 0).await;
    sweep_after_days(&school, 30).await;
    let staff = school.app.add_session(&school.staff).await;
    staff
        .delete(&get_attachment_path(&draft, &attachment))
        .await
        .assert_success();

    sweep_after_days(&school, 0).await;
    sweep_after_days(&school, 6).await;
    assert_eq!(count_stored_files(&school), 1);

    sweep_after_days(&school, 1).await;
    assert_eq!(count_stored_files(&school), 0);
}

#[sqlx::test]
async fn the_file_of_an_aborted_upload_is_removed(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    store_unreferenced_file(&school);

    sweep_after_days(&school, 0).await;
    sweep_after_days(&school, 7).await;

    assert_eq!(count_stored_files(&school), 0);
}

#[sqlx::test]
async fn a_thumbnail_is_removed_with_its_receipt(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let storage = store_unreferenced_file(&school);
    storage.save_thumbnail(Uuid::nil(), JPEG).unwrap();

    sweep_after_days(&school, 0).await;
    sweep_after_days(&school, 7).await;

    assert!(!storage.get_thumbnail_path(Uuid::nil()).exists());
}

#[sqlx::test]
async fn a_file_that_gains_a_reference_after_a_sweep_is_kept(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    upload_file(&school.staff, &school.create_draft().await, JPEG).await;
    let storage = store_unreferenced_file(&school);
    sweep_after_days(&school, 0).await;
    sqlx::query("UPDATE attachments SET media_public_id = $1")
        .bind(Uuid::nil())
        .execute(&school.app.pool)
        .await
        .unwrap();

    sweep_after_days(&school, 7).await;

    assert!(storage.get_receipt_path(Uuid::nil()).exists());
}

#[sqlx::test]
async fn a_file_that_the_server_did_not_name_is_kept(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let storage = store_unreferenced_file(&school);
    let path = storage.get_receipt_path(Uuid::nil()).with_extension("copy");
    fs::write(&path, JPEG).unwrap();

    sweep_after_days(&school, 0).await;
    sweep_after_days(&school, 7).await;

    assert!(path.exists());
}
