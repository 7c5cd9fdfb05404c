use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::ledger::fixtures::TestSchool;
use crate::support::{TestResponse, TestUser};

fn parse_noon(date: &str) -> DateTime<Utc> {
    format!("{date}T12:00:00Z").parse().unwrap()
}

pub fn get_student_path(student: &Value, suffix: &str) -> String {
    format!("/students/{}{suffix}", student["id"].as_str().unwrap())
}

/// Returns `student` as `user` gets it in the list.
pub async fn reload_student(user: &TestUser, student: &Value) -> Value {
    let students = user.get("/students").await.json();
    let mut students = students.as_array().unwrap().iter();
    students
        .find(|other| other["id"] == student["id"])
        .unwrap()
        .clone()
}

impl TestSchool {
    pub async fn with_date(pool: PgPool, date: &str) -> Self {
        Self::with_time(pool, parse_noon(date)).await
    }

    /// Also renews the sessions, which the change of time would expire.
    pub async fn set_date(&mut self, date: &str) {
        self.app.clock.set_time(parse_noon(date));
        self.admin = self.app.add_session(&self.admin).await;
        self.staff = self.app.add_session(&self.staff).await;
    }

    /// Posts `body` as the admin, with a new `client_id`.
    pub async fn post_creation(&self, path: &str, mut body: Value) -> TestResponse {
        body["client_id"] = json!(Uuid::new_v4());
        self.admin.post(path, body).await
    }

    pub async fn add_student(&self, name: &str, enrollments: Value) -> Value {
        let body = json!({"name": name, "enrollments": enrollments});
        self.post_creation("/students", body).await.json()
    }

    /// Adds Kim Park, whom the staff member teaches piano for a monthly fee.
    pub async fn add_taught_student(&self, fee_minor: i64, first_month: &str) -> Value {
        let enrollment = json!({
            "subject": "Piano",
            "teacher_id": self.staff.id,
            "fee_minor": fee_minor,
            "first_month": first_month,
        });
        self.add_student("Kim Park", json!([enrollment])).await
    }

    /// Returns the overrides for an income on 2026-01-10 that consists of `shares`.
    pub fn build_payment(&self, shares: &[(&Value, i64)]) -> Value {
        let allocations: Vec<Value> = shares
            .iter()
            .map(|(student, amount)| json!({"student_id": student["id"], "amount_minor": amount}))
            .collect();
        json!({
            "type": "income",
            "category_id": self.get_category_id("Student Fee"),
            "date": "2026-01-10",
            "amount_minor": shares.iter().map(|(_, amount)| amount).sum::<i64>(),
            "allocations": allocations,
        })
    }

    pub async fn add_payment(&self, user: &TestUser, student: &Value, amount_minor: i64) -> Value {
        let payment = self.build_payment(&[(student, amount_minor)]);
        self.post_transaction(user, payment).await.json()
    }

    pub async fn add_adjustment(&self, student: &Value, amount_minor: i64) -> Value {
        let body = json!({"date": "2026-01-12", "amount_minor": amount_minor, "reason": "Exam"});
        self.post_creation(&get_student_path(student, "/adjustments"), body)
            .await
            .json()
    }

    pub async fn archive_student(&self, student: &Value) -> Value {
        self.admin
            .patch(&get_student_path(student, ""), json!({"archived": true}))
            .await
            .json()
    }

    pub async fn get_student_balance(&self, student: &Value) -> Value {
        reload_student(&self.admin, student).await["balance_minor"].take()
    }

    pub async fn get_statement(&self, student: &Value) -> Value {
        self.admin
            .get(&get_student_path(student, "/statement"))
            .await
            .json()
    }
}
