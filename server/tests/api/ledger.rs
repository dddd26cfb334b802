use sterna_server::{
    audit,
    error::ApiResult,
    id::Id,
    ledger::{self, Account, Entry, EntryKind, HouseAccount, Reference},
    money::Amount,
};

use crate::harness::{TestApp, json};

const REFERENCE: Reference = Reference(EntryKind::Funding, Id(0));

/// Commits even after a refusal, to show that a refusal writes nothing.
async fn post_entries(app: &TestApp, entries: &[Entry]) -> ApiResult<()> {
    let mut transaction = app.state.begin_write().await?;
    let result = ledger::post(&mut transaction, entries).await;
    transaction.commit().await?;
    result
}

#[actix_web::test]
async fn entries_that_overdraw_together_are_all_refused() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    let source = Account::available(user.account.user_id);
    let entry = REFERENCE.build_entry(source, HouseAccount::Fees, "BTC", Amount(60_000_000));
    let result = post_entries(&app, &[entry.clone(), entry]).await;
    assert_eq!(result.unwrap_err().code, "insufficient_funds");
    assert_eq!(user.get_balance("BTC").await, ["1", "0", "0"]);
}

#[actix_web::test]
async fn house_account_cannot_pay_what_it_does_not_hold() {
    let app = TestApp::start().await;
    let entry = REFERENCE.build_entry(HouseAccount::Fees, HouseAccount::Treasury, "BTC", Amount(1));
    assert_eq!(post_entries(&app, &[entry]).await.unwrap_err().code, "insufficient_liquidity");
}

#[actix_web::test]
async fn amount_beyond_53_bits_is_stored_exactly() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "USD": "90071992.54740993" } })).await;
    assert_eq!(user.get_balance("USD").await[0], "90071992.54740993");
}

#[actix_web::test]
async fn stored_entries_cannot_be_deleted() {
    let app = TestApp::start().await;
    let mut transaction = app.state.begin_write().await.unwrap();
    let result = sqlx::query("DELETE FROM ledger_entries").execute(transaction.connection()).await;
    assert!(result.unwrap_err().to_string().contains("append-only"));
}

#[actix_web::test]
async fn audit_reports_a_balance_that_differs_from_its_entries() {
    let app = TestApp::start().await;
    app.execute_sql("UPDATE balances SET available = available + 1 WHERE owner_id = -2 AND symbol = 'BTC'").await;
    let violations = audit::find_violations(app.state.readers()).await.unwrap();
    app.execute_sql("UPDATE balances SET available = available - 1 WHERE owner_id = -2 AND symbol = 'BTC'").await;
    assert_eq!(
        violations,
        [
            "BTC balances sum to 1, expected 0",
            "owner -2 has 1000000001 BTC in bucket 0, but its entries sum to 1000000000"
        ]
    );
}

#[actix_web::test]
async fn audit_reports_locked_funds_without_an_open_record() {
    let app = TestApp::start().await;
    let (available, locked) = (HouseAccount::Treasury.into(), Account::locked(HouseAccount::Treasury));
    let build_move = |from: Account, to: Account| [REFERENCE.build_entry(from, to, "BTC", Amount(5))];
    post_entries(&app, &build_move(available, locked)).await.unwrap();
    let violations = audit::find_violations(app.state.readers()).await.unwrap();
    post_entries(&app, &build_move(locked, available)).await.unwrap();
    assert_eq!(violations, ["owner -2 has 5 BTC in bucket 1, but its open records sum to 0"]);
}

#[actix_web::test]
async fn bundled_sqlite_has_the_wal_commit_fix() {
    let app = TestApp::start().await;
    let version: String = sqlx::query_scalar("SELECT sqlite_version()").fetch_one(app.state.readers()).await.unwrap();
    let numbers: Vec<u32> = version.split('.').map(|number| number.parse().unwrap()).collect();
    assert!(numbers >= vec![3, 51, 3], "SQLite {version} can lose WAL commits");
}
