//! Applies seeded random operations through the API, and checks the balances after each one.

use proptest::collection::vec;
use proptest::prelude::{Strategy, any, prop_oneof};
use proptest::sample::{Index, select};
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{ADMIN, BANK, CASH_BOX, STAFF};
use super::lines::list_lines;
use crate::ledger::fixtures::{TestSchool, collect_field, get_path, post_action};
use crate::support::TestResponse;

const OPERATION_COUNT: usize = 200;
const OPENING_AMOUNTS: [(&str, i64); 4] = [
    (BANK, 500_000),
    (CASH_BOX, 20_000),
    (ADMIN, 0),
    (STAFF, -1_250),
];

#[derive(Clone, Debug)]
struct Values {
    is_income: bool,
    amount_minor: i64,
    date: &'static str,
    method: &'static str,
}

#[derive(Clone, Debug)]
enum Operation {
    Create(Values),
    Edit(Index, Values),
    ChangeStatus(Index, &'static str),
    Delete(Index),
    Transfer(Vec<&'static str>, i64),
    DeleteTransfer(Index),
    ChangeRole(&'static str),
}

fn generate_values() -> impl Strategy<Value = Values> {
    let dates = select(vec!["2025-12-31", "2026-01-01", "2026-03-10", "2026-10-16"]);
    let methods = select(vec!["Cash", "Card", "Mobile payment"]);
    (any::<bool>(), 1..100_000_i64, dates, methods).prop_map(
        |(is_income, amount_minor, date, method)| Values {
            is_income,
            amount_minor,
            date,
            method,
        },
    )
}

fn generate_operation() -> impl Strategy<Value = Operation> {
    let actions = select(vec!["submit", "withdraw", "approve", "reject"]);
    let accounts =
        proptest::sample::subsequence(vec![BANK, CASH_BOX, ADMIN, STAFF], 2).prop_shuffle();
    prop_oneof![
        4 => generate_values().prop_map(Operation::Create),
        2 => (any::<Index>(), generate_values())
            .prop_map(|(index, values)| Operation::Edit(index, values)),
        8 => (any::<Index>(), actions)
            .prop_map(|(index, action)| Operation::ChangeStatus(index, action)),
        1 => any::<Index>().prop_map(Operation::Delete),
        2 => (accounts, 1..100_000_i64)
            .prop_map(|(accounts, amount_minor)| Operation::Transfer(accounts, amount_minor)),
        1 => any::<Index>().prop_map(Operation::DeleteTransfer),
        1 => select(vec!["staff", "staff", "admin"]).prop_map(Operation::ChangeRole),
    ]
}

struct Simulation {
    school: TestSchool,
    transactions: Vec<Value>,
    transfers: Vec<Value>,
}

/// A random operation may not fit its transaction's status or its user's role.
#[track_caller]
fn assert_applied_or_rejected(response: TestResponse) {
    assert!(
        [200, 204, 403, 409].contains(&response.status.as_u16()),
        "{response:?}"
    );
}

impl Simulation {
    async fn new(pool: PgPool) -> Self {
        let school = TestSchool::with_balances(pool).await;
        school
            .patch_payment_method("Mobile payment", json!({"kind": "personal"}))
            .await;
        for (account, opening_minor) in OPENING_AMOUNTS {
            school
                .patch_account(account, json!({"opening_minor": opening_minor}))
                .await;
        }
        Self {
            transactions: vec![school.create_draft().await],
            transfers: vec![school.post_transfer(CASH_BOX, BANK, json!({})).await.json()],
            school,
        }
    }

    fn build_fields(&self, values: &Values) -> Value {
        let (transaction_type, category) = if values.is_income {
            ("income", "Events")
        } else {
            ("expense", "Rent")
        };
        json!({
            "type": transaction_type,
            "category_id": self.school.get_category_id(category),
            "payment_method_id": self.school.get_payment_method_id(values.method),
            "amount_minor": values.amount_minor,
            "date": values.date,
        })
    }

    async fn apply_operation(&mut self, operation: &Operation) {
        let school = &self.school;
        match operation {
            Operation::Create(values) => {
                let response = school
                    .post_transaction(&school.staff, self.build_fields(values))
                    .await;
                self.transactions.push(response.json());
            }
            Operation::Edit(index, values) => {
                let path = get_path(index.get(&self.transactions));
                assert_applied_or_rejected(
                    school.staff.patch(&path, self.build_fields(values)).await,
                );
            }
            Operation::ChangeStatus(index, action) => {
                let is_review = ["approve", "reject"].contains(action);
                let user = if is_review {
                    &school.admin
                } else {
                    &school.staff
                };
                assert_applied_or_rejected(
                    post_action(user, index.get(&self.transactions), action).await,
                );
            }
            Operation::Delete(index) => {
                let path = get_path(index.get(&self.transactions));
                assert_applied_or_rejected(school.admin.delete(&path).await);
            }
            Operation::Transfer(accounts, amount_minor) => {
                let amount = json!({"amount_minor": amount_minor});
                let response = school.post_transfer(accounts[0], accounts[1], amount).await;
                self.transfers.push(response.json());
            }
            Operation::DeleteTransfer(index) => {
                school
                    .delete_transfer(index.get(&self.transfers))
                    .await
                    .assert_success();
            }
            Operation::ChangeRole(role) => school.change_role(&school.staff, role).await,
        }
    }

    async fn sum_balances(&self) -> i64 {
        let accounts = self.school.admin.get("/money-accounts").await.json();
        let balances = collect_field(&accounts, "balance_minor");
        balances
            .iter()
            .map(|balance| balance.as_i64().unwrap())
            .sum()
    }

    async fn assert_lines_sum_to_balances(&self) {
        let school = &self.school;
        for (name, _) in OPENING_AMOUNTS {
            let account = school.load_account(name).await;
            let mut expected_minor = account["balance_minor"].as_i64().unwrap();
            if account["user_id"].is_string() {
                expected_minor += account["pending_minor"].as_i64().unwrap();
            }
            let lines = list_lines(school, &school.admin, name).await;
            for line in lines.as_array().unwrap() {
                assert_eq!(line["balance_minor"], expected_minor, "{name}: {line}");
                expected_minor -= line["amount_minor"].as_i64().unwrap();
            }
            assert_eq!(expected_minor, 0, "{name}");
        }
    }
}

#[sqlx::test]
async fn balances_sum_to_the_openings_plus_the_approved_net_and_transfers_change_no_report(
    pool: PgPool,
) {
    let strategy = vec(generate_operation(), OPERATION_COUNT);
    let operations = strategy
        .new_tree(&mut TestRunner::deterministic())
        .unwrap()
        .current();
    let mut simulation = Simulation::new(pool).await;
    let opening_minor: i64 = OPENING_AMOUNTS.iter().map(|(_, amount)| amount).sum();
    let mut previous_report = simulation.school.load_year_report().await;

    for (index, operation) in operations.iter().enumerate() {
        simulation.apply_operation(operation).await;

        let report = simulation.school.load_year_report().await;
        let expected_minor = opening_minor + report["net_minor"].as_i64().unwrap();
        assert_eq!(
            simulation.sum_balances().await,
            expected_minor,
            "{index}: {operation:?}"
        );
        if matches!(
            operation,
            Operation::Transfer(..) | Operation::DeleteTransfer(_)
        ) {
            assert_eq!(report, previous_report, "{index}: {operation:?}");
        }
        previous_report = report;
    }
    assert_ne!(previous_report["net_minor"], 0);
    simulation.assert_lines_sum_to_balances().await;
}
