use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::{INVITED_EMAIL, count_status, invite_user};
use crate::support::{TestApp, TestResponse, TestUser};

async fn rename_user(user: &TestUser, display_name: &str) -> TestResponse {
    user.patch("/me", json!({"display_name": display_name}))
        .await
}

#[sqlx::test]
async fn a_name_that_looks_like_another_users_is_taken(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_admin().await;
    let staff = app.create_staff().await;

    for name in [
        "Ada Admin",
        "ada  ADMIN",
        "Ada Ad\u{200b}min",
        "Ada Admin\u{3164}",
        "Ａｄａ Admin",
        "Former user",
    ] {
        let response = rename_user(&staff, name).await;

        response.assert_invalid_field("display_name_taken", "display_name");
    }
}

#[sqlx::test]
async fn an_invisible_or_reversed_name_is_rejected(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    for name in [
        "\u{200b}",
        "\u{3164}",
        "\u{2800} \u{feff}",
        "\u{e0020}",
        "\u{202e}nimdA adA",
    ] {
        let response = rename_user(&staff, name).await;

        response.assert_invalid_field("display_name_unreadable", "display_name");
    }
}

#[sqlx::test]
async fn a_name_in_any_script_is_stored_as_typed(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    for name in ["Mrs. O’Neil", "李娜", "علی\u{200c}رضا"] {
        assert_eq!(rename_user(&staff, name).await.json()["display_name"], name);
    }
}

#[sqlx::test]
async fn an_existing_namesake_can_save_their_name(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_staff().await;
    let namesake = app.create_staff().await;

    rename_user(&namesake, "Sam Staff").await.assert_success();
}

#[sqlx::test]
async fn of_concurrent_renames_to_one_name_only_one_succeeds(pool: PgPool) {
    let app = TestApp::new(pool);
    let users = join_all((0..4).map(|_| app.create_staff())).await;

    let responses = join_all(users.iter().map(|user| rename_user(user, "Zoë"))).await;

    assert_eq!(count_status(&responses, 200), 1);
}

#[sqlx::test]
async fn an_invitation_with_another_users_name_is_rejected(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    invite_user(&admin, INVITED_EMAIL, "staff").await;

    let response = invite_user(&admin, "namesake@school.test", "staff").await;

    response.assert_invalid_field("display_name_taken", "display_name");
}
