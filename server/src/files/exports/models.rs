use std::collections::HashMap;
use std::fs::File;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::audit::models::Deletion;
use crate::files::attachments::models::build_file_name;
use crate::identity::CurrentUser;
use crate::ledger::categories::models::Category;
use crate::ledger::settings::models::Settings;
use crate::ledger::transactions::filter::{FilterParameters, TransactionFilter};
use crate::ledger::transactions::models::Transaction;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExportFormat {
    Csv,
    Xlsx,
    Zip,
}

impl ExportFormat {
    pub fn get_file_extension(self) -> &'static str {
        match self {
            Self::Csv => "csv",
            Self::Xlsx => "xlsx",
            Self::Zip => "zip",
        }
    }

    pub fn get_mime(self) -> &'static str {
        match self {
            Self::Csv => "text/csv; charset=utf-8",
            Self::Xlsx => "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
            Self::Zip => "application/zip",
        }
    }
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CsvDialect {
    #[default]
    Comma,
    Semicolon,
}

#[derive(Clone, Copy, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportParameters {
    /// `zip` holds the workbook and every receipt.
    pub format: ExportFormat,
    /// The delimiter of a CSV file, `comma` by default. `semicolon` also selects decimal commas.
    #[serde(default)]
    #[param(required = false)]
    pub csv_dialect: CsvDialect,
}

pub struct ExportRequest {
    pub user: CurrentUser,
    pub options: ExportParameters,
    pub filter_parameters: FilterParameters,
    pub filter: TransactionFilter,
    pub now: DateTime<Utc>,
}

/// The records that an export's rows refer to by id.
pub struct ReferenceData {
    pub settings: Settings,
    pub categories: HashMap<Uuid, Category>,
    pub payment_method_names: HashMap<Uuid, String>,
    pub user_names: HashMap<Uuid, String>,
    pub student_names: HashMap<Uuid, String>,
}

pub struct Receipt {
    pub transaction_number: i32,
    /// Starts at 1 for each transaction.
    pub position: i64,
    pub media_public_id: Uuid,
    pub mime: String,
    pub bytes: i32,
}

impl Receipt {
    pub fn get_file_name(&self) -> String {
        let stem = format!("{}-{}", self.transaction_number, self.position);
        build_file_name(&stem, &self.mime)
    }

    pub fn get_archive_path(&self) -> String {
        format!("receipts/{}", self.get_file_name())
    }
}

pub struct ExportFile {
    /// An unnamed file, which the operating system removes once it is closed.
    pub file: File,
    pub is_filtered: bool,
    /// Empty unless the format is `Zip`.
    pub missing_receipts: Vec<Receipt>,
}

pub struct ExportBatch {
    pub transactions: Vec<Transaction>,
    /// Empty unless the format is `Zip`.
    pub receipts: Vec<Receipt>,
    /// Keyed by the id of each deleted transaction.
    pub deletions: HashMap<Uuid, Deletion>,
}
