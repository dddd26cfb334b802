use sqlx::SqliteConnection;

use super::{daily_limit::check_daily_limit, quotes::redeem_quote, terms::Terms};
use crate::{
    activity,
    error::ApiResult,
    id::Id,
    idempotency::IdempotentRequest,
    ledger::{self, Account, Entry, EntryKind, Hold, HouseAccount, Reference},
    money::{Amount, DecimalString, USD},
    orders::{FailureReason, Order, OrderSource, Side, get_order_row},
    payments::{self, Card, NewPayment},
    recurring,
    state::AppState,
    stream::{ServerMessage, Topic},
    transaction::WriteTransaction,
    users,
};

/// A stored order. After the commit, pass `payment_id` to [`payments::process_payment`].
#[derive(Clone, Copy, Debug, serde::Serialize, serde::Deserialize)]
pub struct PlacedOrder {
    pub order_id: Id,
    pub payment_id: Option<Id>,
}

/// An order that is neither filled nor failed yet, with its quoted terms.
struct OpenOrder {
    id: Id,
    user_id: Id,
    symbol: String,
    terms: Terms,
}

/// Turns a quote into an order, and charges or pays its card.
pub async fn confirm_quote(state: &AppState, request: IdempotentRequest, quote_id: Id) -> ApiResult<Order> {
    let user_id = request.user_id;
    let mut transaction = state.begin_write().await?;
    let placed = match request.find_result(&mut transaction).await? {
        Some(first_result) => first_result,
        None => {
            let quote = redeem_quote(&mut transaction, user_id, quote_id).await?;
            let card = payments::find_usable_card(&mut transaction, user_id, quote.payment_method_id).await?;
            let placed =
                place_order(&mut transaction, user_id, &quote.symbol, quote.terms, card, OrderSource::Lite).await?;
            request.store_result(&mut transaction, &placed).await?;
            placed
        }
    };
    transaction.commit().await?;

    if let Some(payment_id) = placed.payment_id {
        payments::process_payment(state, payment_id).await;
    }
    get_order_row(state.readers(), user_id, placed.order_id).await?.into_order(&state.catalog)
}

/// Stores an order at the quoted `terms`. A card buy stays open with its coins reserved; any other fills at once.
/// After an error the transaction must be dropped.
pub async fn place_order(
    transaction: &mut WriteTransaction,
    user_id: Id,
    symbol: &str,
    terms: Terms,
    card: Option<Card>,
    source: OrderSource,
) -> ApiResult<PlacedOrder> {
    users::get_user(transaction.connection(), user_id).await?.check_can_move_money()?;
    transaction.state.catalog.get_tradable_asset(symbol)?;
    check_daily_limit(transaction, user_id, terms.fiat_amount).await?;
    let current_price = transaction.state.prices.get_fresh_price(symbol, transaction.now)?;
    let order = insert_order(transaction, user_id, symbol, terms, card.as_ref(), source).await?;

    let payment = match (terms.reprice(current_price)?, card) {
        (None, _) => {
            store_failure(transaction, &order, FailureReason::PriceChanged).await?;
            None
        }
        (Some(_), Some(card)) if terms.side == Side::Buy => {
            let reservation = order.build_coin_entry(HouseAccount::Treasury, Account::locked(HouseAccount::Treasury));
            ledger::post(transaction, &[reservation]).await?;
            publish_order(transaction, &order).await?;
            Some(NewPayment::for_order(order.id, card, terms.fiat_amount))
        }
        (Some(fill_terms), card) => {
            ledger::post(transaction, &order.build_fill_entries(&fill_terms, Account::available(user_id))?).await?;
            store_fill(transaction, &order, &fill_terms).await?;
            let proceeds = fill_terms.get_net_amount()?;
            card.map(|card| NewPayment::for_payout(card, proceeds))
        }
    };
    let payment_id = match payment {
        Some(payment) => Some(payments::start_payment(transaction, user_id, payment).await?),
        None => None,
    };
    Ok(PlacedOrder { order_id: order.id, payment_id })
}

/// Fills the order whose charge has succeeded. It returns why the order failed instead, if it did.
pub async fn fill_card_order(transaction: &mut WriteTransaction, order_id: Id) -> ApiResult<Option<FailureReason>> {
    let order = release_reservation(transaction, order_id).await?;
    if !transaction.state.catalog.get_asset(&order.symbol)?.tradable {
        store_failure(transaction, &order, FailureReason::TradingHalted).await?;
        return Ok(Some(FailureReason::TradingHalted));
    }
    let current_price = transaction.state.prices.get_fresh_price(&order.symbol, transaction.now)?;
    let inventory = ledger::get_holding(transaction.connection(), HouseAccount::Treasury, &order.symbol).await?;
    let reason = match order.terms.reprice(current_price)? {
        None => FailureReason::PriceChanged,
        Some(terms) if terms.coin_amount > inventory.available => FailureReason::InsufficientLiquidity,
        Some(terms) => {
            ledger::post(transaction, &order.build_fill_entries(&terms, HouseAccount::ExternalClearing.into())?)
                .await?;
            store_fill(transaction, &order, &terms).await?;
            return Ok(None);
        }
    };
    store_failure(transaction, &order, reason).await?;
    Ok(Some(reason))
}

pub async fn fail_card_order(transaction: &mut WriteTransaction, order_id: Id, reason: FailureReason) -> ApiResult<()> {
    let order = release_reservation(transaction, order_id).await?;
    store_failure(transaction, &order, reason).await
}

/// The treasury's coins that are reserved for card buys.
pub async fn list_holds(connection: &mut SqliteConnection) -> ApiResult<Vec<Hold>> {
    let rows = sqlx::query!("SELECT symbol, quantity FROM orders WHERE fiat_amount IS NOT NULL AND status = 'open'")
        .fetch_all(connection)
        .await?;
    let account = Account::locked(HouseAccount::Treasury);
    Ok(rows.into_iter().map(|row| Hold { account, symbol: row.symbol, amount: row.quantity.into() }).collect())
}

impl OpenOrder {
    fn build_coin_entry(&self, from: impl Into<Account>, to: impl Into<Account>) -> Entry {
        Reference(EntryKind::Order, self.id).build_entry(from, to, &self.symbol, self.terms.coin_amount)
    }

    /// `cash` pays for a buy, or receives the proceeds of a sale.
    fn build_fill_entries(&self, terms: &Terms, cash: Account) -> ApiResult<[Entry; 3]> {
        let reference = Reference(EntryKind::Order, self.id);
        let (user, treasury) = (Account::available(self.user_id), HouseAccount::Treasury);
        Ok(match terms.side {
            Side::Buy => [
                reference.build_entry(cash, treasury, USD, terms.get_net_amount()?),
                reference.build_entry(cash, HouseAccount::Fees, USD, terms.fee),
                reference.build_entry(treasury, user, &self.symbol, terms.coin_amount).with_cost(terms.fiat_amount),
            ],
            Side::Sell => [
                reference.build_entry(user, treasury, &self.symbol, terms.coin_amount),
                reference.build_entry(treasury, cash, USD, terms.fiat_amount),
                reference.build_entry(cash, HouseAccount::Fees, USD, terms.fee),
            ],
        })
    }
}

/// `fill_price` holds the quoted price until the order fills.
async fn insert_order(
    transaction: &mut WriteTransaction,
    user_id: Id,
    symbol: &str,
    terms: Terms,
    card: Option<&Card>,
    source: OrderSource,
) -> ApiResult<OpenOrder> {
    let id = sqlx::query_scalar!(
        r#"INSERT INTO orders (user_id, symbol, side, order_type, source, status, quantity, created_at, fill_price,
                               fee_rate, fiat_amount, card_label)
           VALUES (?, ?, ?, 'market', ?, 'open', ?, ?, ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        user_id,
        symbol,
        terms.side,
        source,
        terms.coin_amount,
        transaction.now,
        DecimalString(terms.price),
        DecimalString(terms.fee_rate),
        terms.fiat_amount,
        card.map(|card| &card.label)
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(OpenOrder { id, user_id, symbol: symbol.to_owned(), terms })
}

/// Reads an open card buy and returns its reserved coins to the treasury.
async fn release_reservation(transaction: &mut WriteTransaction, order_id: Id) -> ApiResult<OpenOrder> {
    let row = sqlx::query!(
        r#"SELECT user_id, symbol, quantity, fill_price AS "price!: DecimalString",
                  fee_rate AS "fee_rate!: DecimalString", fiat_amount AS "fiat_amount!: Amount"
           FROM orders WHERE id = ? AND status = 'open'"#,
        order_id
    )
    .fetch_one(transaction.connection())
    .await?;
    let decimals = transaction.state.catalog.get_decimals(&row.symbol)?;
    let paid_terms = Terms::new(Side::Buy, row.price.0, row.fee_rate.0, decimals).with_fiat_amount(row.fiat_amount)?;
    let terms = Terms { coin_amount: row.quantity.into(), ..paid_terms };
    let order = OpenOrder { id: order_id, user_id: row.user_id.into(), symbol: row.symbol, terms };
    let release = order.build_coin_entry(Account::locked(HouseAccount::Treasury), HouseAccount::Treasury);
    ledger::post(transaction, &[release]).await?;
    Ok(order)
}

async fn store_fill(transaction: &mut WriteTransaction, order: &OpenOrder, terms: &Terms) -> ApiResult<()> {
    let coin_value = if terms.side == Side::Buy { terms.get_net_amount()? } else { terms.fiat_amount };
    sqlx::query!(
        "UPDATE orders SET status = 'filled', quantity = ?1, filled_quantity = ?1, filled_value = ?2, fee = ?3,
             fill_price = ?4, fiat_amount = ?5
         WHERE id = ?6",
        terms.coin_amount,
        coin_value,
        terms.fee,
        DecimalString(terms.price),
        terms.fiat_amount,
        order.id
    )
    .execute(transaction.connection())
    .await?;
    publish_order(transaction, order).await
}

async fn store_failure(transaction: &mut WriteTransaction, order: &OpenOrder, reason: FailureReason) -> ApiResult<()> {
    sqlx::query!("UPDATE orders SET status = 'failed', failure_reason = ? WHERE id = ?", reason, order.id)
        .execute(transaction.connection())
        .await?;
    publish_order(transaction, order).await
}

/// Every change of a Lite or recurring order's status ends here.
async fn publish_order(transaction: &mut WriteTransaction, order: &OpenOrder) -> ApiResult<()> {
    let row = get_order_row(transaction.connection(), order.user_id, order.id).await?;
    let order = row.into_order(&transaction.state.catalog)?;
    activity::record(transaction, &[order.to_activity_event()]).await?;
    if order.source == OrderSource::Recurring {
        recurring::settle_order_run(transaction, order.id).await?;
    }
    transaction.publish(Topic::Trading(order.user_id), ServerMessage::Order { order: Box::new(order) });
    Ok(())
}
