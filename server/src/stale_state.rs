//! Rejects a write to a field that has changed since the client read it.

use serde::Serialize;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, Conflict};

/// One user's changes to one record. The caller holds the record's lock.
pub struct RecordEdit<'a> {
    connection: &'a mut PgConnection,
    record_id: Uuid,
    editor_id: Uuid,
}

impl<'a> RecordEdit<'a> {
    pub fn new(connection: &'a mut PgConnection, record_id: Uuid, editor_id: Uuid) -> Self {
        Self {
            connection,
            record_id,
            editor_id,
        }
    }

    /// Records who changes `field` to `requested`, or fails if `current` is not `expected`.
    ///
    /// Requesting the current value is never a conflict.
    pub async fn register_change<T: PartialEq + Serialize + Sync>(
        &mut self,
        field: &str,
        current: &T,
        expected: &Option<T>,
        requested: &Option<T>,
    ) -> ApiResult<()> {
        if requested.as_ref().is_none_or(|value| value == current) {
            return Ok(());
        }
        self.check_unchanged(field, current, expected).await?;
        Ok(self.save_editor(field).await?)
    }

    /// Fails if `current` is not `expected`.
    pub async fn check_unchanged<T: PartialEq + Serialize + Sync>(
        &mut self,
        field: &str,
        current: &T,
        expected: &Option<T>,
    ) -> ApiResult<()> {
        if expected.as_ref().is_some_and(|value| value != current) {
            return Err(ApiError::StaleState(Conflict {
                field: field.to_owned(),
                current_value: serde_json::to_value(current).map_err(ApiError::internal)?,
                changed_by_name: self.find_editor_name(field).await?,
            }));
        }
        Ok(())
    }

    async fn find_editor_name(&mut self, field: &str) -> sqlx::Result<Option<String>> {
        sqlx::query_scalar!(
            "SELECT display_name FROM field_editors JOIN users ON users.id = editor_id
            WHERE record_id = $1 AND field = $2",
            self.record_id,
            field,
        )
        .fetch_optional(&mut *self.connection)
        .await
    }

    async fn save_editor(&mut self, field: &str) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO field_editors (record_id, field, editor_id) VALUES ($1, $2, $3)
            ON CONFLICT (record_id, field) DO UPDATE SET editor_id = excluded.editor_id",
            self.record_id,
            field,
            self.editor_id,
        )
        .execute(&mut *self.connection)
        .await?;
        Ok(())
    }
}
