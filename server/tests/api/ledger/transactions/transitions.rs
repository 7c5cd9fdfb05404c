//! Every action on every status, for each relation between the caller and the transaction.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, get_path, post_action};
use crate::support::{TestResponse, TestUser};

const STATUSES: [&str; 5] = ["draft", "pending", "approved", "rejected", "deleted"];
const ACTIONS: [&str; 6] = ["edit", "submit", "withdraw", "approve", "reject", "delete"];

const CONFLICT: &str = "409 status_conflict";
const FORBIDDEN: &str = "403 forbidden";
const OWN_TRANSACTION: &str = "403 own_transaction";
const NOT_FOUND: &str = "404 not_found";

/// An action, and its resulting status or error for each of `STATUSES`.
type Outcomes = (&'static str, [&'static str; 5]);

#[sqlx::test]
async fn staff_act_on_their_own_transactions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let expected = [
        ("edit", ["draft", CONFLICT, CONFLICT, "draft", CONFLICT]),
        (
            "submit",
            ["pending", CONFLICT, CONFLICT, CONFLICT, CONFLICT],
        ),
        (
            "withdraw",
            [CONFLICT, "draft", CONFLICT, CONFLICT, CONFLICT],
        ),
        ("approve", [FORBIDDEN; 5]),
        ("reject", [FORBIDDEN; 5]),
        (
            "delete",
            ["deleted", CONFLICT, FORBIDDEN, "deleted", CONFLICT],
        ),
    ];
    assert_outcomes(&school, &school.staff, &school.staff, &expected).await;
}

#[sqlx::test]
async fn staff_cannot_act_on_another_users_transactions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let expected = ACTIONS.map(|action| match action {
        "approve" | "reject" => (action, [FORBIDDEN; 5]),
        _ => (action, [NOT_FOUND; 5]),
    });
    assert_outcomes(&school, &school.add_staff().await, &school.staff, &expected).await;
}

#[sqlx::test]
async fn admins_review_other_users_transactions_and_delete_approved_ones(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let expected = [
        ("edit", [FORBIDDEN; 5]),
        ("submit", [FORBIDDEN; 5]),
        ("withdraw", [FORBIDDEN; 5]),
        (
            "approve",
            [CONFLICT, "approved", CONFLICT, CONFLICT, CONFLICT],
        ),
        (
            "reject",
            [CONFLICT, "rejected", CONFLICT, CONFLICT, CONFLICT],
        ),
        (
            "delete",
            [FORBIDDEN, CONFLICT, "deleted", FORBIDDEN, CONFLICT],
        ),
    ];
    assert_outcomes(&school, &school.staff, &school.admin, &expected).await;
}

#[sqlx::test]
async fn admins_act_on_their_own_transactions_but_never_review_them(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let expected = [
        ("edit", ["draft", CONFLICT, CONFLICT, "draft", CONFLICT]),
        (
            "submit",
            ["approved", CONFLICT, CONFLICT, CONFLICT, CONFLICT],
        ),
        (
            "withdraw",
            [CONFLICT, "draft", CONFLICT, CONFLICT, CONFLICT],
        ),
        ("approve", [OWN_TRANSACTION; 5]),
        ("reject", [OWN_TRANSACTION; 5]),
        (
            "delete",
            ["deleted", CONFLICT, "deleted", "deleted", CONFLICT],
        ),
    ];
    assert_outcomes(&school, &school.admin, &school.admin, &expected).await;
}

#[sqlx::test]
async fn admins_delete_the_unsubmitted_transactions_of_an_inactive_user(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let deactivation = sqlx::query("UPDATE users SET active = false WHERE role = 'staff'");
    deactivation.execute(&school.app.pool).await.unwrap();

    let expected = [(
        "delete",
        ["deleted", CONFLICT, "deleted", "deleted", CONFLICT],
    )];
    assert_outcomes(&school, &school.staff, &school.admin, &expected).await;
}

async fn assert_outcomes(
    school: &TestSchool,
    creator: &TestUser,
    actor: &TestUser,
    expected: &[Outcomes],
) {
    let reviewer = school.app.create_admin().await;
    for (action, expected_outcomes) in expected {
        for (status, expected_outcome) in STATUSES.into_iter().zip(expected_outcomes) {
            let before = insert_transaction(school, creator, &reviewer, status).await;
            let response = send_action(actor, &before, action).await;
            let after = school.reload_transaction(&before).await;

            let outcome = if response.status.is_success() {
                after["status"].as_str().unwrap().to_owned()
            } else {
                assert_eq!(after, before, "failed {action} on {status}");
                let error = response.parse_body();
                format!(
                    "{} {}",
                    response.status.as_u16(),
                    error["code"].as_str().unwrap()
                )
            };
            assert_eq!(outcome, *expected_outcome, "{action} on {status}");
        }
    }
}

/// Uses SQL, because the API reaches some of these states only through a change of role.
async fn insert_transaction(
    school: &TestSchool,
    creator: &TestUser,
    reviewer: &TestUser,
    status: &str,
) -> Value {
    let transaction = school.create_approved(json!({})).await;
    sqlx::query(
        "UPDATE transactions
        SET created_by = $2, status = $3::transaction_status, reviewed_by = $4, reviewed_at = now()
        WHERE number = $1",
    )
    .bind(transaction["number"].as_i64())
    .bind(creator.id)
    .bind(status)
    .bind(reviewer.id)
    .execute(&school.app.pool)
    .await
    .unwrap();
    school.reload_transaction(&transaction).await
}

async fn send_action(actor: &TestUser, transaction: &Value, action: &str) -> TestResponse {
    let path = get_path(transaction);
    match action {
        "edit" => actor.patch(&path, json!({"amount_minor": 100})).await,
        "delete" => actor.delete(&path).await,
        _ => post_action(actor, transaction, action).await,
    }
}
