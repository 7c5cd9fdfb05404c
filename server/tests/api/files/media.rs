use std::fs::File;
use std::path::Path;
use std::time::{Duration, SystemTime};

use ledgerline_server::files::storage::MediaStorage;
use sqlx::PgPool;
use tempfile::{NamedTempFile, TempDir};
use uuid::Uuid;

use super::fixtures::{JPEG, build_jpeg, get_media_path, upload_file};
use crate::ledger::fixtures::{TestSchool, get_path};

#[sqlx::test]
async fn the_creator_and_an_admin_download_the_uploaded_bytes(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let content = build_jpeg(200_000);
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, &content).await.json();

    for user in [&school.staff, &school.admin] {
        let response = user.get(&get_media_path(&attachment)).await;

        assert_eq!(response.headers["content-type"], "image/jpeg");
        assert_eq!(response.body, content);
    }
}

#[sqlx::test]
async fn another_staff_member_cannot_download(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();
    let other_staff = school.add_staff().await;

    let response = other_staff.get(&get_media_path(&attachment)).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn a_deleted_transaction_keeps_its_files(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();

    school
        .staff
        .delete(&get_path(&draft))
        .await
        .assert_success();

    let response = school.admin.get(&get_media_path(&attachment)).await;
    assert_eq!(response.body, JPEG);
}

fn set_file_age(path: &Path, age: Duration) {
    let file = File::create(path).unwrap();
    file.set_modified(SystemTime::now() - age).unwrap();
}

#[test]
fn cleanup_removes_only_old_temporary_files() {
    let media_directory = TempDir::new().unwrap();
    let storage = MediaStorage::new(media_directory.path());
    let directory = storage.create_temporary_directory().unwrap();
    let upload = NamedTempFile::new_in(directory).unwrap().into_temp_path();
    storage.persist_receipt(upload, Uuid::nil()).unwrap();
    let old_receipt = storage.get_receipt_path(Uuid::nil());
    let (old_upload, recent_upload) = (directory.join("old"), directory.join("recent"));
    set_file_age(&old_receipt, Duration::from_hours(25));
    set_file_age(&old_upload, Duration::from_hours(25));
    set_file_age(&recent_upload, Duration::from_hours(23));

    storage.remove_old_temporary_files().unwrap();

    assert!(!old_upload.exists());
    assert!(recent_upload.exists() && old_receipt.exists());
}
