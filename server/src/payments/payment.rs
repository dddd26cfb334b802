//! A card payment's record, and what its outcome does to the ledger.

use serde::Serialize;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Card, check_payout};
use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    id::Id,
    ledger::{self, Account, EntryKind, Hold, HouseAccount, Reference},
    lite,
    money::{Amount, USD},
    orders::FailureReason,
    stream,
    time::Timestamp,
    transaction::WriteTransaction,
};

/// A deposit charges the card, and a withdrawal pays out to it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum CashDirection {
    Deposit,
    Withdrawal,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum CardPaymentStatus {
    Pending,
    Succeeded,
    Failed,
    /// It failed, but the card was charged and has been refunded.
    Refunded,
}

pub struct NewPayment {
    direction: CashDirection,
    order_id: Option<Id>,
    card: Card,
    amount: Amount,
    fee: Amount,
}

impl NewPayment {
    pub fn for_order(order_id: Id, card: Card, amount: Amount) -> Self {
        Self { direction: CashDirection::Deposit, order_id: Some(order_id), card, amount, fee: Amount::ZERO }
    }

    pub fn for_cash_deposit(card: Card, amount: Amount, fee: Amount) -> Self {
        Self { direction: CashDirection::Deposit, order_id: None, card, amount, fee }
    }

    pub fn for_payout(card: Card, amount: Amount) -> Self {
        Self { direction: CashDirection::Withdrawal, order_id: None, card, amount, fee: Amount::ZERO }
    }
}

/// A row of `card_payments`.
pub(super) struct Payment {
    pub id: Id,
    pub user_id: Id,
    pub direction: CashDirection,
    pub order_id: Option<Id>,
    pub provider_key: String,
    pub card_token: String,
    pub card_label: String,
    pub amount: Amount,
    pub fee: Amount,
    pub status: CardPaymentStatus,
    pub failure_reason: Option<FailureReason>,
    pub next_check_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

/// Records a payment before the provider hears of it, and locks a payout's USD.
pub async fn start_payment(transaction: &mut WriteTransaction, user_id: Id, payment: NewPayment) -> ApiResult<Id> {
    if payment.direction == CashDirection::Withdrawal {
        check_payout(transaction, user_id, &payment.card).await?;
    }
    let id = sqlx::query_scalar!(
        r#"INSERT INTO card_payments (user_id, direction, order_id, provider_key, card_token, card_label, amount, fee,
                                      status, next_check_at, created_at)
           VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, 'pending', ?9, ?9) RETURNING id AS "id!: Id""#,
        user_id,
        payment.direction,
        payment.order_id,
        Uuid::now_v7().to_string(),
        payment.card.token,
        payment.card.label,
        payment.amount,
        payment.fee,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    let payment = get_payment(transaction.connection(), id).await?;
    if payment.direction == CashDirection::Withdrawal {
        payment.post_amount(transaction, Account::available(user_id), Account::locked(user_id)).await?;
    }
    payment.record_activity(transaction).await?;
    Ok(id)
}

pub(super) async fn get_payment(executor: impl SqliteExecutor<'_>, id: Id) -> ApiResult<Payment> {
    sqlx::query_as!(
        Payment,
        r#"SELECT id, user_id, direction AS "direction: _", order_id AS "order_id: _", provider_key, card_token,
                  card_label, amount, fee, status AS "status: _", failure_reason AS "failure_reason: _",
                  next_check_at AS "next_check_at: _", created_at
           FROM card_payments WHERE id = ?"#,
        id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("payment", id))
}

/// The USD that pending payouts have locked.
pub async fn list_holds(connection: &mut SqliteConnection) -> ApiResult<Vec<Hold>> {
    let holds =
        sqlx::query!("SELECT user_id, amount FROM card_payments WHERE direction = 'withdrawal' AND status = 'pending'")
            .map(|row| Hold {
                account: Account::locked(row.user_id),
                symbol: USD.to_owned(),
                amount: row.amount.into(),
            })
            .fetch_all(connection)
            .await?;
    Ok(holds)
}

impl Payment {
    /// Books a pending payment that the provider has completed. Its order can still fail, which fails the payment.
    pub async fn complete(&mut self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        let external = Account::from(HouseAccount::ExternalClearing);
        match (self.direction, self.order_id) {
            (_, Some(order_id)) => self.failure_reason = lite::fill_card_order(transaction, order_id).await?,
            (CashDirection::Withdrawal, None) => {
                self.post_amount(transaction, Account::locked(self.user_id), external).await?
            }
            (CashDirection::Deposit, None) => {
                let reference = Reference(EntryKind::Cash, self.id);
                let entries = [
                    reference.build_entry(external, Account::available(self.user_id), USD, self.get_net_amount()?),
                    reference.build_entry(external, HouseAccount::Fees, USD, self.fee),
                ];
                ledger::post(transaction, &entries).await?;
            }
        }
        self.status =
            if self.failure_reason.is_some() { CardPaymentStatus::Failed } else { CardPaymentStatus::Succeeded };
        self.record_activity(transaction).await
    }

    /// Fails a pending payment and releases what it held.
    pub async fn fail(&mut self, transaction: &mut WriteTransaction, reason: FailureReason) -> ApiResult<()> {
        if let Some(order_id) = self.order_id {
            lite::fail_card_order(transaction, order_id, reason).await?;
        } else if self.direction == CashDirection::Withdrawal {
            self.post_amount(transaction, Account::locked(self.user_id), Account::available(self.user_id)).await?;
        }
        self.status = CardPaymentStatus::Failed;
        self.failure_reason = Some(reason);
        self.record_activity(transaction).await
    }

    pub async fn store(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE card_payments SET status = ?, failure_reason = ?, next_check_at = ? WHERE id = ?",
            self.status,
            self.failure_reason,
            self.next_check_at,
            self.id
        )
        .execute(transaction.connection())
        .await?;
        Ok(())
    }

    pub fn get_net_amount(&self) -> ApiResult<Amount> {
        self.amount.checked_sub(self.fee)
    }

    async fn post_amount(&self, transaction: &mut WriteTransaction, from: Account, to: Account) -> ApiResult<()> {
        ledger::post(transaction, &[Reference(EntryKind::Cash, self.id).build_entry(from, to, USD, self.amount)]).await
    }

    /// An order's charge has no row of its own in Activity.
    async fn record_activity(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        if self.order_id.is_some() {
            return Ok(());
        }
        let net_usd = self.get_net_amount()?.to_usd_string().0;
        let (kind, amount) = match self.direction {
            CashDirection::Deposit => (ActivityKind::CashAdded, net_usd),
            CashDirection::Withdrawal => (ActivityKind::CashedOut, -net_usd),
        };
        let event = ActivityEvent {
            user_id: self.user_id,
            kind,
            reference_id: self.id,
            status: match self.status {
                CardPaymentStatus::Pending => ActivityStatus::Pending,
                CardPaymentStatus::Succeeded => ActivityStatus::Completed,
                CardPaymentStatus::Failed | CardPaymentStatus::Refunded => ActivityStatus::Failed,
            },
            symbol: USD.to_owned(),
            amount: Some(amount.into()),
            value_usd: Some(self.amount.to_usd_string()),
            details: ActivityDetails {
                counterparty: Some(self.card_label.clone()),
                fee: Some(self.fee.to_usd_string()),
                fee_symbol: Some(USD.to_owned()),
                failure_reason: self.failure_reason.map(|reason| reason.to_string()),
                ..ActivityDetails::default()
            },
        };
        stream::publish_change(transaction, self.user_id, "cash");
        activity::record(transaction, &[event]).await
    }
}
