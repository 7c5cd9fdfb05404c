//! Compares every balance with a month-by-month model, after each of a series of random operations.

use rand::prelude::*;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{get_student_path, reload_student};
use crate::ledger::fixtures::{TestSchool, get_path, post_action};

const SEEDS: [u64; 4] = [1, 2, 3, 4];
const OPERATION_COUNT: usize = 60;
const STUDENT_COUNT: usize = 2;
const FEES_MINOR: [i64; 3] = [0, 9_000, 12_000];

/// A month is the number of months since January 2026.
fn format_month(month: u32) -> String {
    format!("{}-{:02}", 2026 + month / 12, month % 12 + 1)
}

struct ModelEnrollment {
    fee_minor: i64,
    interval_months: u32,
    first_month: u32,
    last_month: Option<u32>,
}

struct ModelStudent {
    record: Value,
    enrollments: Vec<ModelEnrollment>,
    adjusted_minor: i64,
}

struct ModelTransaction {
    record: Value,
    status: &'static str,
    /// By student index. Negative for a refund.
    paid_minor: [i64; STUDENT_COUNT],
}

struct Model {
    school: TestSchool,
    random: StdRng,
    current_month: u32,
    fee_free_months: Vec<u32>,
    students: Vec<ModelStudent>,
    transactions: Vec<ModelTransaction>,
}

impl Model {
    async fn new(mut school: TestSchool, seed: u64) -> Self {
        school.set_date("2026-01-15").await;
        school.update_settings(json!({"fee_free_months": []})).await;
        let mut students = Vec::new();
        for _ in 0..STUDENT_COUNT {
            students.push(ModelStudent {
                record: school.add_student("Kim Park", json!([])).await,
                enrollments: Vec::new(),
                adjusted_minor: 0,
            });
        }
        Self {
            school,
            random: StdRng::seed_from_u64(seed),
            current_month: 0,
            fee_free_months: Vec::new(),
            students,
            transactions: Vec::new(),
        }
    }

    async fn apply_random_operation(&mut self) {
        let student_index = self.random.random_range(0..STUDENT_COUNT);
        match self.random.random_range(0..12) {
            0..2 => self.add_enrollment(student_index).await,
            2 => self.add_adjustment(student_index).await,
            3..6 => self.add_transaction(student_index).await,
            6..9 => self.review_or_delete_transaction().await,
            9 => self.add_fee_free_month().await,
            _ => self.advance_month().await,
        }
    }

    async fn add_enrollment(&mut self, student_index: usize) {
        let first_month = self.random.random_range(0..self.current_month + 3);
        let last_month = first_month + self.random.random_range(0..8);
        let enrollment = ModelEnrollment {
            fee_minor: *FEES_MINOR.choose(&mut self.random).unwrap(),
            interval_months: *[1, 1, 1, 3, 4, 6, 12].choose(&mut self.random).unwrap(),
            first_month,
            last_month: self.random.random_bool(0.5).then_some(last_month),
        };
        let body = json!({
            "fee_minor": enrollment.fee_minor,
            "interval_months": enrollment.interval_months,
            "first_month": format_month(first_month),
            "last_month": enrollment.last_month.map(format_month),
        });
        let student = &mut self.students[student_index];
        let path = get_student_path(&student.record, "/enrollments");
        self.school
            .post_creation(&path, body)
            .await
            .assert_success();
        student.enrollments.push(enrollment);
    }

    async fn add_adjustment(&mut self, student_index: usize) {
        let amount_minor = *[-4_000, 2_500].choose(&mut self.random).unwrap();
        let student = &mut self.students[student_index];
        self.school
            .add_adjustment(&student.record, amount_minor)
            .await;
        student.adjusted_minor += amount_minor;
    }

    /// Allocates to the students from `first_index` on.
    async fn add_transaction(&mut self, first_index: usize) {
        let is_refund = self.random.random_bool(0.25);
        let mut paid_minor = [0; STUDENT_COUNT];
        let mut shares = Vec::new();
        for (index, student) in self.students.iter().enumerate().skip(first_index) {
            let amount_minor = self.random.random_range(1..20_000);
            paid_minor[index] = if is_refund {
                -amount_minor
            } else {
                amount_minor
            };
            shares.push((&student.record, amount_minor));
        }
        let mut body = self.school.build_payment(&shares);
        if is_refund {
            body["type"] = json!("expense");
            body["category_id"] = json!(self.school.get_category_id("Other"));
        }
        let (user, status) = if self.random.random_bool(0.6) {
            (&self.school.staff, "pending")
        } else {
            (&self.school.admin, "approved")
        };
        let record = self.school.post_transaction(user, body).await.json();
        self.transactions.push(ModelTransaction {
            record,
            status,
            paid_minor,
        });
    }

    async fn review_or_delete_transaction(&mut self) {
        let Some(transaction) = self.transactions.choose_mut(&mut self.random) else {
            return;
        };
        let (admin, record) = (&self.school.admin, &transaction.record);
        let (response, status) = match transaction.status {
            "pending" if self.random.random_bool(0.7) => {
                (post_action(admin, record, "approve").await, "approved")
            }
            "pending" => (post_action(admin, record, "reject").await, "rejected"),
            "rejected" => (
                post_action(&self.school.staff, record, "submit").await,
                "pending",
            ),
            "approved" => (admin.delete(&get_path(record)).await, "deleted"),
            _ => return,
        };
        response.assert_success();
        transaction.status = status;
    }

    async fn add_fee_free_month(&mut self) {
        self.fee_free_months
            .push(self.random.random_range(0..self.current_month + 3));
        let months: Vec<String> = self
            .fee_free_months
            .iter()
            .copied()
            .map(format_month)
            .collect();
        self.school
            .update_settings(json!({"fee_free_months": months}))
            .await;
    }

    async fn advance_month(&mut self) {
        self.current_month += self.random.random_range(1..4);
        let date = format!("{}-01", format_month(self.current_month));
        self.school.set_date(&date).await;
    }

    fn is_fee_due(&self, enrollment: &ModelEnrollment, month: u32) -> bool {
        let is_running =
            (enrollment.first_month..=enrollment.last_month.unwrap_or(month)).contains(&month);
        let is_free = enrollment.interval_months == 1 && self.fee_free_months.contains(&month);
        is_running
            && !is_free
            && (month - enrollment.first_month).is_multiple_of(enrollment.interval_months)
    }

    fn sum_charges(&self, student: &ModelStudent) -> i64 {
        let mut total_minor = student.adjusted_minor;
        for month in 0..=self.current_month {
            for enrollment in &student.enrollments {
                if self.is_fee_due(enrollment, month) {
                    total_minor += enrollment.fee_minor;
                }
            }
        }
        total_minor
    }

    fn sum_payments(&self, student_index: usize, status: &str) -> i64 {
        self.transactions
            .iter()
            .filter(|transaction| transaction.status == status)
            .map(|transaction| transaction.paid_minor[student_index])
            .sum()
    }

    async fn assert_balances(&self, context: &str) {
        for (index, student) in self.students.iter().enumerate() {
            let expected_balance = self.sum_charges(student) - self.sum_payments(index, "approved");
            let listed = reload_student(&self.school.admin, &student.record).await;
            let statement = self.school.get_statement(&student.record).await;
            let statement_balance = statement["lines"][0]["balance_minor"].as_i64();

            assert_eq!(listed["balance_minor"], expected_balance, "{context}");
            assert_eq!(
                listed["pending_minor"],
                self.sum_payments(index, "pending"),
                "{context}"
            );
            assert_eq!(
                statement_balance.unwrap_or(0),
                expected_balance,
                "{context}"
            );
        }
    }
}

#[sqlx::test]
async fn every_balance_equals_the_month_by_month_model(pool: PgPool) {
    let mut school = TestSchool::new(pool).await;

    for seed in SEEDS {
        let mut model = Model::new(school, seed).await;
        for step in 0..OPERATION_COUNT {
            model.apply_random_operation().await;
            model
                .assert_balances(&format!("seed {seed}, step {step}"))
                .await;
        }
        school = model.school;
    }
}
