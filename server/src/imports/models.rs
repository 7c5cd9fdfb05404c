use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::answers::{ImportDirection, NameChoice};
use super::questions::ImportQuestion;
use super::skipped_rows::{SkippedGroup, SkippedRow};
use crate::ledger::month::Month;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "import_kind", rename_all = "snake_case")]
pub enum ImportKind {
    Transactions,
    Students,
}

impl ImportKind {
    pub fn list_fields(self) -> &'static [ImportField] {
        use ImportField::*;
        match self {
            Self::Transactions => &[
                Date,
                Amount,
                Income,
                Expense,
                Type,
                Category,
                PaymentMethod,
                Description,
                Payee,
                Student,
                Currency,
                Status,
            ],
            Self::Students => &[
                Name, FirstName, LastName, Subject, Teacher, Fee, AmountOwed, Note,
            ],
        }
    }
}

/// What a column holds. `payee` and `student` join an entry's description.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "snake_case")]
pub enum ImportField {
    Date,
    Amount,
    Income,
    Expense,
    Type,
    Category,
    PaymentMethod,
    Description,
    Payee,
    Student,
    Currency,
    Status,
    Name,
    FirstName,
    LastName,
    Subject,
    Teacher,
    Fee,
    AmountOwed,
    Note,
}

impl ImportField {
    pub fn is_amount(self) -> bool {
        matches!(
            self,
            Self::Amount | Self::Income | Self::Expense | Self::Fee | Self::AmountOwed
        )
    }

    /// Whether the two fields are alternative ways to state one value.
    pub fn excludes(self, other: Self) -> bool {
        use ImportField::*;
        [(self, other), (other, self)].iter().any(|pair| {
            matches!(
                pair,
                (Amount | Type, Income | Expense) | (Name, FirstName | LastName)
            )
        })
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct KindParameters {
    pub kind: ImportKind,
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the multipart body in the OpenAPI document"
)]
pub struct ImportUpload {
    /// XLSX or delimited text, at most 10 MiB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

/// Each non-empty row, except the header, is in exactly one of the three counts.
#[derive(Clone, Copy, Serialize, ToSchema, sqlx::FromRow)]
pub struct ImportTotals {
    /// The entries or students that the import adds.
    pub row_count: i64,
    pub duplicate_count: i64,
    pub skipped_count: i64,
    pub income_minor: i64,
    pub expense_minor: i64,
}

/// What a commit would do now. The figures are provisional while `questions` is not empty.
#[derive(Serialize, ToSchema)]
pub struct ImportPreview {
    pub id: Uuid,
    pub kind: ImportKind,
    pub file: ImportFile,
    /// Every field of this kind of import, in display order.
    pub fields: Vec<ImportFieldColumn>,
    /// The open questions, which block the commit.
    pub questions: Vec<ImportQuestion>,
    /// The questions that have an answer, which can still be changed.
    pub answered_questions: Vec<ImportQuestion>,
    #[serde(flatten)]
    pub totals: ImportTotals,
    pub currency: String,
    pub currency_exponent: i16,
    /// The number of skipped rows for each reason that occurs.
    pub skipped_groups: Vec<SkippedGroup>,
    /// The first 100 rows for each reason. `GET /imports/{id}/skipped-rows` lists all of them.
    pub skipped_rows: Vec<SkippedRow>,
    /// The first 100 duplicates.
    pub duplicate_rows: Vec<SkippedRow>,
    /// `null` for a roster.
    #[schema(required)]
    pub entries: Option<EntriesSummary>,
    /// `null` for entries.
    #[schema(required)]
    pub roster: Option<RosterSummary>,
    /// Identifies the records that would be added. The commit takes it as `expected_fingerprint`.
    pub fingerprint: String,
}

#[derive(Serialize, ToSchema)]
pub struct ImportFile {
    pub name: String,
    /// Empty for a text file.
    pub sheet_names: Vec<String>,
    pub sheet_index: usize,
    #[schema(required)]
    pub header_row_number: Option<u32>,
    /// The non-empty rows below the header.
    pub row_count: usize,
    pub columns: Vec<ImportColumn>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportColumn {
    /// 0 for column A.
    pub index: usize,
    #[schema(required)]
    pub name: Option<String>,
    /// Up to three distinct values.
    pub samples: Vec<String>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportFieldColumn {
    pub field: ImportField,
    #[schema(required)]
    pub column_index: Option<usize>,
}

#[derive(Serialize, ToSchema)]
pub struct EntriesSummary {
    /// How a single amount column is read. `null` if other columns give the direction.
    #[schema(required)]
    pub direction: Option<ImportDirection>,
    #[schema(required)]
    pub first_date: Option<NaiveDate>,
    #[schema(required)]
    pub last_date: Option<NaiveDate>,
    /// The months that gain entries, in ascending order.
    pub months: Vec<ImportMonth>,
    /// The file's categories, with the unmatched ones first.
    pub categories: Vec<ImportName>,
    /// The file's payment methods, with the unmatched ones first.
    pub payment_methods: Vec<ImportName>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportMonth {
    pub month: Month,
    pub row_count: usize,
    pub income_minor: i64,
    pub expense_minor: i64,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct ImportName {
    #[serde(flatten)]
    pub choice: NameChoice,
    /// Whether the school has this name, ignoring case and accents.
    pub is_matched: bool,
    /// The readable rows with this name, including duplicates.
    pub row_count: usize,
}

#[derive(Serialize, ToSchema)]
pub struct RosterSummary {
    pub first_month: Month,
    /// The sum of the monthly fees.
    pub fee_minor: i64,
    /// The sum of the positive balances that the students will have today.
    pub owed_minor: i64,
    /// The first 100 teacher names, with the unlinked ones first.
    pub teachers: Vec<ImportTeacher>,
    /// The first 100 students.
    pub students: Vec<ImportStudent>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportTeacher {
    pub name: String,
    /// `null` unless exactly one user matches `name`.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub row_count: usize,
}

#[derive(Clone, Hash, Serialize, ToSchema)]
pub struct ImportStudent {
    #[serde(skip)]
    pub row_index: usize,
    pub name: String,
    #[schema(required)]
    pub subject: Option<String>,
    #[schema(required)]
    pub teacher_name: Option<String>,
    pub fee_minor: i64,
    /// `null` if the file has no such column.
    #[schema(required)]
    pub owed_minor: Option<i64>,
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct CommitImportRequest {
    /// The `fingerprint` of the confirmed preview. Another one returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_fingerprint: Option<String>,
}

/// A committed import.
#[derive(Serialize, ToSchema, sqlx::FromRow)]
pub struct ImportRecord {
    pub id: Uuid,
    pub kind: ImportKind,
    pub file_name: String,
    #[serde(flatten)]
    #[sqlx(flatten)]
    pub totals: ImportTotals,
    pub currency: String,
    pub currency_exponent: i16,
    pub committed_by_name: String,
    pub committed_at: DateTime<Utc>,
    #[schema(required)]
    pub undone_by_name: Option<String>,
    #[schema(required)]
    pub undone_at: Option<DateTime<Utc>>,
    /// The entries that the undo deleted, or the students that it removed.
    #[schema(required)]
    pub removed_count: Option<i64>,
}
