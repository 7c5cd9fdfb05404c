//! Kills the server with SIGKILL while clients write. `KILL_COUNT` sets how many times.

use std::time::Duration;

use futures_util::future::join_all;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::Notify;
use uuid::Uuid;

use super::fixtures::create_school_at_system_time;
use super::http_client::HttpClient;
use super::server_process::ServerProcess;
use crate::files::fixtures::build_jpeg;
use crate::ledger::fixtures::{TestSchool, get_action_path};
use crate::support::with_timeout;

const DEFAULT_KILL_COUNT: u64 = 5;
const CLIENT_COUNT: usize = 4;
const RECEIPT_BYTES: usize = 300_000;

/// A write that the server acknowledged with a 2xx status.
enum AcknowledgedWrite {
    Creation {
        transaction: Value,
    },
    Upload {
        transaction: Value,
        attachment: Value,
    },
    Submission {
        transaction: Value,
    },
}

struct Workload<'a> {
    school: &'a TestSchool,
    client: HttpClient,
    first_submission: Notify,
}

impl Workload<'_> {
    /// Creates, uploads and submits until the server stops responding.
    async fn run_client(&self) -> Vec<AcknowledgedWrite> {
        let mut writes = Vec::new();
        while self.submit_with_receipt(&mut writes).await.is_ok() {
            self.first_submission.notify_one();
        }
        writes
    }

    async fn submit_with_receipt(
        &self,
        writes: &mut Vec<AcknowledgedWrite>,
    ) -> reqwest::Result<()> {
        let draft = self.school.build_request(json!({"is_draft": true}));
        let transaction = send_request(self.build_post("/transactions").json(&draft)).await?;
        writes.push(AcknowledgedWrite::Creation {
            transaction: transaction.clone(),
        });

        let form = Form::new().part("file", Part::bytes(build_jpeg(RECEIPT_BYTES)));
        let upload = self.build_post(&get_action_path(&transaction, "attachments"));
        let attachment = send_request(upload.multipart(form)).await?;
        writes.push(AcknowledgedWrite::Upload {
            transaction: transaction.clone(),
            attachment,
        });

        send_request(self.build_post(&get_action_path(&transaction, "submit"))).await?;
        writes.push(AcknowledgedWrite::Submission { transaction });
        Ok(())
    }

    fn build_post(&self, path: &str) -> RequestBuilder {
        self.client.build_request(Method::POST, path)
    }
}

async fn send_request(request: RequestBuilder) -> reqwest::Result<Value> {
    let response = request.send().await?;
    assert!(response.status().is_success(), "{}", response.status());
    response.json().await
}

async fn write_until_killed(school: &TestSchool, kill_delay: Duration) -> Vec<AcknowledgedWrite> {
    let mut server = ServerProcess::start(&school.app).await;
    let workload = Workload {
        school,
        client: HttpClient::new(server.address, &school.staff),
        first_submission: Notify::new(),
    };
    let clients = join_all((0..CLIENT_COUNT).map(|_| workload.run_client()));
    let kill = async {
        with_timeout(workload.first_submission.notified()).await;
        tokio::time::sleep(kill_delay).await;
        server.child.kill().await.unwrap();
    };
    let (writes, ()) = tokio::join!(clients, kill);
    writes.into_iter().flatten().collect()
}

async fn assert_present_once(school: &TestSchool, write: &AcknowledgedWrite) {
    let count_events = |stored: Value, status: &str| {
        let events = stored["status_events"].as_array().unwrap();
        events
            .iter()
            .filter(|event| event["to_status"] == status)
            .count()
    };
    match write {
        AcknowledgedWrite::Creation { transaction } => {
            assert_eq!(
                count_events(school.reload_transaction(transaction).await, "draft"),
                1
            );
        }
        AcknowledgedWrite::Upload {
            transaction,
            attachment,
        } => {
            assert_eq!(
                school.reload_transaction(transaction).await["attachments"],
                json!([attachment])
            );
        }
        AcknowledgedWrite::Submission { transaction } => {
            assert_eq!(
                count_events(school.reload_transaction(transaction).await, "pending"),
                1
            );
        }
    }
}

async fn assert_files_are_intact(school: &TestSchool) {
    let media_ids: Vec<Uuid> = sqlx::query_scalar("SELECT media_public_id FROM attachments")
        .fetch_all(&school.app.pool)
        .await
        .unwrap();
    let expected_content = build_jpeg(RECEIPT_BYTES);
    for media_id in media_ids {
        let response = school.admin.get(&format!("/media/{media_id}")).await;
        assert!(response.body == expected_content, "file {media_id} differs");
    }
}

async fn assert_statuses_match_events(pool: &PgPool) {
    let mismatch_count: i64 = sqlx::query_scalar(
        "SELECT count(*) FROM transactions WHERE status IS DISTINCT FROM (
            SELECT to_status FROM status_events WHERE transaction_id = transactions.id
            ORDER BY sequence_number DESC LIMIT 1)",
    )
    .fetch_one(pool)
    .await
    .unwrap();
    assert_eq!(mismatch_count, 0);
}

#[sqlx::test]
async fn a_killed_server_loses_no_acknowledged_write(pool: PgPool) {
    let kill_count =
        std::env::var("KILL_COUNT").map_or(DEFAULT_KILL_COUNT, |count| count.parse().unwrap());
    let school = create_school_at_system_time(pool.clone()).await;

    let mut writes = Vec::new();
    for kill_index in 0..kill_count {
        // The delay varies, so that the kills interrupt different steps.
        let kill_delay = Duration::from_millis(kill_index * 37 % 200);
        writes.extend(write_until_killed(&school, kill_delay).await);
    }

    println!("{kill_count} kills, {} acknowledged writes", writes.len());
    for write in &writes {
        assert_present_once(&school, write).await;
    }
    assert_files_are_intact(&school).await;
    assert_statuses_match_events(&pool).await;
}
