use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{self, EntryBatch};
use super::references::{find_method_key, get_category_key};
use super::rows::build_description;
use super::{BATCH_ROW_COUNT, EntriesPlan};
use crate::error::ApiResult;
use crate::imports::context::ImportContext;
use crate::ledger::categories::models::CreateCategoryRequest;
use crate::ledger::categories::queries::{insert_category, lock_categories};
use crate::ledger::names::map_name_conflict;
use crate::ledger::payment_methods::queries::insert_payment_method;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::ledger::students::changes::publish_balances;
use crate::ledger::transactions::models::{TransactionStatus, TransactionType};
use crate::ledger::transactions::queries::update_status;
use crate::live::{self, Change};

const UNDO_NOTE: &str = "Import undone";

/// `plan` must have no open question.
pub async fn commit_entries(
    connection: &mut PgConnection,
    context: &ImportContext,
    mut plan: EntriesPlan,
    import_id: Uuid,
    admin_id: Uuid,
) -> ApiResult<()> {
    create_missing_names(connection, context, &mut plan).await?;
    let (sheet, references) = (&context.sheet, &plan.references);
    for entries in plan.entries.chunks(BATCH_ROW_COUNT) {
        let (category_ids, payment_method_ids, descriptions) = entries
            .iter()
            .map(|entry| {
                let category_id = references
                    .categories
                    .get_choice(&get_category_key(sheet, entry))
                    .target_id;
                let payment_method_id = match find_method_key(sheet, entry) {
                    Some(key) => references.payment_methods.get_choice(&key).target_id,
                    None => context.answers.default_payment_method_id,
                };
                (
                    category_id.expect("the category was matched or created"),
                    payment_method_id.expect("a missing payment method is an open question"),
                    build_description(sheet, entry.get_row(sheet)),
                )
            })
            .multiunzip();
        let batch = EntryBatch {
            entries,
            category_ids,
            payment_method_ids,
            descriptions,
        };
        queries::insert_entries(connection, import_id, batch).await?;
    }
    Ok(live::notify(
        connection,
        Change::Transactions {
            created_by: admin_id,
        },
    )
    .await?)
}

/// Creates only the names that an added entry uses.
async fn create_missing_names(
    connection: &mut PgConnection,
    context: &ImportContext,
    plan: &mut EntriesPlan,
) -> ApiResult<()> {
    for entry in &plan.entries {
        let category = plan
            .references
            .categories
            .get_choice_mut(&get_category_key(&context.sheet, entry));
        if category.target_id.is_none() {
            category.target_id =
                Some(create_category(connection, &category.name, entry.r#type).await?);
        }
        if let Some(key) = find_method_key(&context.sheet, entry)
            && let method = plan.references.payment_methods.get_choice_mut(&key)
            && method.target_id.is_none()
        {
            method.target_id = Some(create_payment_method(connection, &method.name).await?);
        }
    }
    Ok(())
}

async fn create_category(
    connection: &mut PgConnection,
    name: &str,
    r#type: TransactionType,
) -> ApiResult<Uuid> {
    let request = CreateCategoryRequest {
        name: name.to_owned(),
        r#type,
        icon: Default::default(),
        color: Default::default(),
        is_student_fee: false,
    };
    lock_categories(connection).await?;
    let category = insert_category(connection, &request)
        .await
        .map_err(map_name_conflict)?;
    live::notify(connection, Change::Categories).await?;
    Ok(category.id)
}

async fn create_payment_method(connection: &mut PgConnection, name: &str) -> ApiResult<Uuid> {
    let method = insert_payment_method(connection, name)
        .await
        .map_err(map_name_conflict)?;
    live::notify(connection, Change::PaymentMethods).await?;
    Ok(method.id)
}

/// Deletes the import's entries and their corrections, and returns their number.
pub async fn undo_entries(
    connection: &mut PgConnection,
    import_id: Uuid,
    admin_id: Uuid,
) -> ApiResult<usize> {
    let settings = lock_settings_for_share(connection).await?;
    let mut removed_count = 0;
    // A correction that commits while a pass waits for its lock is visible only to the next pass.
    loop {
        let entries = queries::lock_imported_entries(connection, import_id).await?;
        let Some(earliest) = entries.iter().min_by_key(|entry| entry.date) else {
            return Ok(removed_count);
        };
        settings.check_period_is_open(earliest.date)?;
        let ids = entries.iter().map(|entry| entry.id).collect_vec();
        let student_ids = entries
            .iter()
            .flat_map(|entry| entry.student_ids.iter().flatten().copied())
            .collect_vec();
        update_status(
            connection,
            &ids,
            TransactionStatus::Deleted,
            admin_id,
            Some(UNDO_NOTE),
        )
        .await?;
        live::notify(
            connection,
            Change::Transactions {
                created_by: earliest.created_by,
            },
        )
        .await?;
        publish_balances(connection, &student_ids).await?;
        removed_count += ids.len();
    }
}
