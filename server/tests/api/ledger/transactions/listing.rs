use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, get_path, list_numbers, list_page_numbers, post_action};

#[sqlx::test]
async fn the_list_is_ordered_by_date_and_then_by_creation(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for date in ["2026-03-10", "2026-03-12", "2026-03-01", "2026-03-10"] {
        school.create_pending(json!({"date": date})).await;
    }

    assert_eq!(list_numbers(&school.staff, "").await, [2, 4, 1, 3]);
}

#[sqlx::test]
async fn transactions_with_one_date_and_creation_time_are_each_paged_once(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for _ in 0..120 {
        school.create_draft().await;
    }
    let same_time = sqlx::query("UPDATE transactions SET created_at = now()");
    same_time.execute(&school.app.pool).await.unwrap();

    let pages = list_page_numbers(&school.staff, "/transactions?").await;

    assert_eq!(Vec::from_iter(pages.iter().map(Vec::len)), [50, 50, 20]);
    let mut numbers = pages.concat();
    numbers.sort_by_key(Value::as_i64);
    assert_eq!(numbers, Vec::from_iter(1..=120));
}

#[sqlx::test]
async fn a_full_last_page_has_no_cursor(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for _ in 0..4 {
        school.create_draft().await;
    }

    let pages = list_page_numbers(&school.staff, "/transactions?limit=2").await;

    assert_eq!(pages, [[4, 3], [2, 1]]);
}

#[sqlx::test]
async fn a_date_range_includes_both_ends(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for date in ["2026-02-28", "2026-03-01", "2026-03-31", "2026-04-01"] {
        school.create_pending(json!({"date": date})).await;
    }

    assert_eq!(
        list_numbers(&school.staff, "from=2026-03-01&to=2026-03-31").await,
        [3, 2]
    );
}

#[sqlx::test]
async fn each_filter_selects_only_its_matches(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let salary_id = school.get_category_id("Salary");
    let card_id = school.get_payment_method_id("Card");
    school
        .create_approved(json!({"category_id": salary_id}))
        .await;
    school
        .create_approved(json!({"payment_method_id": card_id}))
        .await;
    school.create_approved_income(json!({})).await;
    school.create_pending(json!({})).await;
    school.update_settings(json!({"currency": "EUR"})).await;
    school.create_approved(json!({"currency": "EUR"})).await;

    for (query, expected_number) in [
        (format!("category={salary_id}"), 1),
        (format!("payment_method={card_id}"), 2),
        ("type=income".to_owned(), 3),
        ("status=pending".to_owned(), 4),
        (format!("created_by={}", school.staff.id), 4),
        ("currency=EUR".to_owned(), 5),
    ] {
        assert_eq!(
            list_numbers(&school.admin, &query).await,
            [expected_number],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn a_draft_that_its_creator_deleted_is_listed_only_for_an_admin(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_path(&school.create_draft().await);
    school.staff.delete(&path).await.assert_success();

    assert_eq!(list_numbers(&school.admin, "status=deleted").await, [1]);
    assert!(list_numbers(&school.admin, "").await.is_empty());
    for query in ["status=deleted", "q=%231"] {
        assert!(
            list_numbers(&school.staff, query).await.is_empty(),
            "{query}"
        );
    }
}

#[sqlx::test]
async fn a_transaction_that_an_admin_deleted_is_listed_for_its_creator(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let other_staff = school.add_staff().await;
    let transaction = school.create_pending(json!({})).await;
    post_action(&school.admin, &transaction, "approve")
        .await
        .assert_success();
    school
        .admin
        .delete(&get_path(&transaction))
        .await
        .assert_success();

    assert!(list_numbers(&school.staff, "").await.is_empty());
    for query in ["status=deleted", "q=%231"] {
        assert_eq!(list_numbers(&school.staff, query).await, [1], "{query}");
        assert!(
            list_numbers(&other_staff, query).await.is_empty(),
            "{query}"
        );
    }
}

#[sqlx::test]
async fn an_invalid_parameter_is_rejected_with_its_field(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let id = school.staff.id;
    let extreme_cursor = format!(r#"["2026-01-01","-200000-01-01T00:00:00Z","{id}"]"#);
    for (parameter, value) in [
        ("limit", "0"),
        ("limit", "101"),
        ("limit", "70000"),
        ("limit", "-1"),
        ("q", &"a".repeat(201)),
        ("q", "%00"),
        ("cursor", "corrupt"),
        ("cursor", &URL_SAFE_NO_PAD.encode(extreme_cursor)),
        ("from", "-9999-01-01"),
        ("to", "%2B200000-01-01"),
        ("currency", "dollars"),
    ] {
        let response = school
            .staff
            .get(&format!("/transactions?{parameter}={value}"))
            .await;
        response.assert_invalid_field("invalid_value", parameter);
    }
}
