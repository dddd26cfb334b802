use chrono::TimeDelta;
use sterna_server::{providers::PaymentStatus, recurring};

use crate::harness::{Response, TestApp, TestUser, Value, json};

/// A user with one plan that buys 100 USD of BTC. The clock starts on 15 January.
struct Saver {
    app: TestApp,
    user: TestUser,
    path: String,
}

impl Saver {
    async fn start(card: &str, frequency: &str) -> Self {
        Self::start_in(TestApp::start().await, card, frequency).await
    }

    async fn start_in(app: TestApp, card: &str, frequency: &str) -> Self {
        let user = app.create_user(json!({ "card": card })).await;
        let id = create_plan(&user, json!({ "frequency": frequency })).await.expect_id();
        Self { app, user, path: format!("/recurring/{id}") }
    }

    /// Runs the jobs after each of `day_steps`.
    async fn advance_days(&self, day_steps: &[i64]) {
        for days in day_steps {
            self.app.advance_time(TimeDelta::days(*days)).await;
        }
    }

    async fn update(&self, body: Value) -> Response {
        self.user.patch(&self.path, body).await
    }

    async fn get_plan(&self) -> Value {
        self.user.list("/recurring").await.remove(0)
    }

    async fn get_next_run_date(&self) -> String {
        self.get_plan().await["nextRunAt"].as_str().unwrap()[..10].to_owned()
    }

    async fn list_runs(&self) -> Vec<Value> {
        self.user.list(&format!("{}/runs", self.path)).await
    }

    async fn remove_card(&self) {
        let path = format!("/payment-methods/{}", self.user.account.payment_method_id.unwrap());
        self.user.delete(&path).await.expect_success();
    }

    fn count_charges(&self) -> usize {
        self.app.fakes.payments.list_operation_cents().len()
    }
}

fn build_plan_body(user: &TestUser, overrides: Value) -> Value {
    let card_id = user.account.payment_method_id;
    let mut body = json!({ "symbol": "BTC", "fiatAmount": "100", "frequency": "weekly", "paymentMethodId": card_id });
    body.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    body
}

async fn create_plan(user: &TestUser, overrides: Value) -> Response {
    user.post("/recurring", build_plan_body(user, overrides)).await
}

#[actix_web::test]
async fn run_is_a_card_order_at_the_card_rate() {
    let saver = Saver::start("succeeds", "weekly").await;
    saver.advance_days(&[7]).await;
    let order = &saver.user.list("/orders").await[0];
    assert_eq!([&order["source"], &order["fee"], &order["filledQty"]], ["recurring", "1", "0.00198"]);
}

#[actix_web::test]
async fn plan_does_not_run_before_its_time() {
    let saver = Saver::start("succeeds", "biweekly").await;
    saver.advance_days(&[13]).await;
    assert_eq!(saver.count_charges(), 0);
}

#[actix_web::test]
async fn buy_now_runs_at_once_and_then_a_period_later() {
    let saver = Saver::start("succeeds", "weekly").await;
    create_plan(&saver.user, json!({ "buyNow": true })).await.expect_success();
    saver.app.run_jobs().await;
    assert_eq!((saver.count_charges(), saver.get_next_run_date().await.as_str()), (1, "2027-01-22"));
}

#[actix_web::test]
async fn plan_totals_its_successful_runs() {
    let saver = Saver::start("succeeds", "daily").await;
    saver.advance_days(&[1, 1]).await;
    let plan = saver.get_plan().await;
    assert_eq!([&plan["totalFiatAmount"], &plan["totalCoinAmount"]], ["200", "0.00396"]);
}

#[actix_web::test]
async fn each_listed_plan_has_its_own_totals() {
    let saver = Saver::start("succeeds", "daily").await;
    saver.advance_days(&[1]).await;
    create_plan(&saver.user, json!({})).await.expect_success();
    let plans = saver.user.list("/recurring").await;
    assert_eq!(plans.iter().map(|plan| &plan["totalFiatAmount"]).collect::<Vec<_>>(), ["0", "100"]);
}

#[actix_web::test]
async fn monthly_plan_from_31_january_keeps_its_day() {
    let app = TestApp::start().await;
    app.advance_time(TimeDelta::days(16)).await;
    let saver = Saver::start_in(app, "succeeds", "monthly").await;
    saver.advance_days(&[27, 1, 30, 1, 29, 1]).await;
    let runs = saver.list_runs().await;
    let dates: Vec<_> = runs.iter().rev().map(|run| &run["createdAt"].as_str().unwrap()[..10]).collect();
    assert_eq!(dates, ["2027-02-28", "2027-03-31", "2027-04-30"]);
}

#[actix_web::test]
async fn plan_buys_once_after_downtime() {
    let mut saver = Saver::start("succeeds", "weekly").await;
    saver.app.fakes.clock.advance(TimeDelta::days(30));
    saver.app.restart().await;
    saver.advance_days(&[0, 0]).await;
    assert_eq!((saver.count_charges(), saver.get_next_run_date().await.as_str()), (1, "2027-02-19"));
}

#[actix_web::test]
async fn concurrent_job_runs_charge_once() {
    let saver = Saver::start("succeeds", "daily").await;
    saver.app.fakes.clock.advance(TimeDelta::days(1));
    saver.app.set_price("BTC", "50000").await;
    let run_job = || recurring::run_due_plans(saver.app.state.clone());
    tokio::try_join!(run_job(), run_job()).unwrap();
    assert_eq!(saver.count_charges(), 1);
}

#[actix_web::test]
async fn stale_price_delays_the_run_without_failing_it() {
    let saver = Saver::start("succeeds", "weekly").await;
    saver.app.fakes.clock.advance(TimeDelta::days(7));
    saver.app.run_jobs().await;
    assert!(saver.list_runs().await.is_empty());
    saver.advance_days(&[0]).await;
    assert_eq!(saver.list_runs().await[0]["status"], "succeeded");
}

#[actix_web::test]
async fn failed_run_is_retried_a_day_later() {
    let saver = Saver::start("declines", "weekly").await;
    saver.advance_days(&[7]).await;
    assert_eq!(saver.get_next_run_date().await, "2027-01-23");
}

#[actix_web::test]
async fn three_failures_pause_the_plan_and_notify_the_user() {
    let saver = Saver::start("declines", "weekly").await;
    saver.advance_days(&[7, 1, 1, 7]).await;
    let plan = saver.get_plan().await;
    assert_eq!([&plan["status"], &plan["pauseReason"]], ["paused", "repeated_failures"]);
    assert_eq!(saver.count_charges(), 3);
    assert_eq!(saver.app.list_mail(&saver.user.account.email).await[0].subject, "Your recurring buy is paused");
}

#[actix_web::test]
async fn success_resets_the_fail_count_and_returns_to_the_schedule() {
    let saver = Saver::start("declines", "weekly").await;
    saver.advance_days(&[7, 1]).await;
    saver.app.execute_sql("UPDATE payment_methods SET provider_token = 'succeeds:'").await;
    saver.advance_days(&[1]).await;
    assert_eq!(saver.get_plan().await["failCount"], 0);
    assert_eq!(saver.get_next_run_date().await, "2027-01-29");
}

#[actix_web::test]
async fn pending_charge_completes_its_run_after_a_restart() {
    let mut saver = Saver::start("pending", "weekly").await;
    saver.advance_days(&[7]).await;
    assert_eq!(saver.list_runs().await[0]["status"], "pending");
    saver.app.restart().await;
    saver.app.fakes.payments.set_all_statuses(PaymentStatus::Succeeded);
    saver.app.advance_time(TimeDelta::minutes(5)).await;
    assert_eq!((&saver.list_runs().await[0]["status"], saver.count_charges()), (&json!("succeeded"), 1));
}

#[actix_web::test]
async fn late_charge_outcome_notifies_once() {
    let outcomes = [(PaymentStatus::Succeeded, "recurring_bought"), (PaymentStatus::Declined, "recurring_failed")];
    for (status, expected_kind) in outcomes {
        let saver = Saver::start("pending", "weekly").await;
        saver.advance_days(&[7]).await;
        saver.app.fakes.payments.set_all_statuses(status);
        saver.app.advance_time(TimeDelta::minutes(5)).await;
        let notifications = saver.user.list("/notifications").await;
        assert_eq!(notifications.iter().map(|notification| &notification["kind"]).collect::<Vec<_>>(), [expected_kind]);
    }
}

#[actix_web::test]
async fn charge_that_times_out_counts_as_a_failure() {
    let saver = Saver::start("pending", "weekly").await;
    saver.advance_days(&[7]).await;
    saver.app.advance_time(TimeDelta::minutes(15)).await;
    assert_eq!(saver.list_runs().await[0]["failureReason"], "charge_timed_out");
    assert_eq!(saver.get_plan().await["failCount"], 1);
}

#[actix_web::test]
async fn run_that_cannot_create_an_order_appears_in_activity() {
    let saver = Saver::start("succeeds", "weekly").await;
    saver.app.set_price("BTC", "1").await;
    saver.advance_days(&[7]).await;
    let item = &saver.user.list("/activity").await[0];
    assert_eq!([&item["kind"], &item["details"]["failureReason"]], ["recurring_failed", "insufficient_liquidity"]);
    assert!(saver.user.list("/orders").await.is_empty());
}

#[actix_web::test]
async fn run_whose_coins_exceed_the_ledger_range_fails() {
    let saver = Saver::start("succeeds", "weekly").await;
    saver.app.set_price("BTC", "0.0000000001").await;
    saver.advance_days(&[7]).await;
    assert_eq!(saver.list_runs().await[0]["failureReason"], "insufficient_liquidity");
}

#[actix_web::test]
async fn paused_plan_does_not_run() {
    let saver = Saver::start("succeeds", "weekly").await;
    saver.update(json!({ "status": "paused" })).await.expect_success();
    saver.advance_days(&[10]).await;
    assert_eq!(saver.count_charges(), 0);
}

#[actix_web::test]
async fn resumed_plan_continues_on_its_schedule() {
    let saver = Saver::start("succeeds", "weekly").await;
    saver.update(json!({ "status": "paused" })).await.expect_success();
    saver.advance_days(&[10]).await;
    saver.update(json!({ "status": "active" })).await.expect_success();
    saver.advance_days(&[0]).await;
    assert_eq!((saver.count_charges(), saver.get_next_run_date().await.as_str()), (0, "2027-01-29"));
}

#[actix_web::test]
async fn resuming_clears_the_fail_count() {
    let saver = Saver::start("declines", "daily").await;
    saver.advance_days(&[1, 1, 1]).await;
    assert_eq!(saver.update(json!({ "status": "active" })).await.expect_success()["failCount"], 0);
}

#[actix_web::test]
async fn edited_amount_and_frequency_apply_to_the_next_run() {
    let saver = Saver::start("succeeds", "monthly").await;
    saver.update(json!({ "fiatAmount": "25.50", "frequency": "daily" })).await.expect_success();
    saver.advance_days(&[1]).await;
    assert_eq!(saver.app.fakes.payments.list_operation_cents(), [2550]);
}

#[actix_web::test]
async fn deleted_plan_is_gone_and_does_not_run() {
    let saver = Saver::start("succeeds", "daily").await;
    saver.user.delete(&saver.path).await.expect_success();
    saver.advance_days(&[1]).await;
    assert_eq!((saver.user.list("/recurring").await.len(), saver.count_charges()), (0, 0));
}

#[actix_web::test]
async fn removing_the_card_pauses_the_plan() {
    let saver = Saver::start("succeeds", "daily").await;
    saver.remove_card().await;
    let plan = saver.get_plan().await;
    assert_eq!([&plan["status"], &plan["pauseReason"]], ["paused", "card_removed"]);
}

#[actix_web::test]
async fn plan_without_its_card_cannot_resume() {
    let saver = Saver::start("succeeds", "daily").await;
    saver.remove_card().await;
    saver.update(json!({ "status": "active" })).await.assert_error(409, "plan_card_removed");
}

#[actix_web::test]
async fn frozen_or_unverified_account_skips_its_runs() {
    for sql in ["UPDATE users SET status = 'frozen'", "UPDATE users SET kyc_status = 'rejected'"] {
        let saver = Saver::start("succeeds", "weekly").await;
        saver.app.execute_sql(sql).await;
        saver.advance_days(&[7]).await;
        assert_eq!((saver.count_charges(), saver.get_next_run_date().await.as_str()), (0, "2027-01-29"), "{sql}");
    }
}

#[actix_web::test]
async fn amount_outside_the_purchase_limits_is_refused() {
    let Saver { user, app: _app, .. } = Saver::start("succeeds", "weekly").await;
    create_plan(&user, json!({ "fiatAmount": "9.99" })).await.assert_error(422, "below_minimum_usd");
    create_plan(&user, json!({ "fiatAmount": "100001" })).await.assert_error(422, "above_daily_limit_usd");
}

#[actix_web::test]
async fn repeated_request_creates_one_plan() {
    let Saver { user, app: _app, .. } = Saver::start("succeeds", "weekly").await;
    let send = || user.post_with_key("/recurring", "key", build_plan_body(&user, json!({})));
    assert_eq!(send().await.expect_id(), send().await.expect_id());
}

#[actix_web::test]
async fn another_users_plan_is_not_found() {
    let saver = Saver::start("succeeds", "weekly").await;
    let other_user = saver.app.create_user(json!({})).await;
    other_user.patch(&saver.path, json!({ "status": "paused" })).await.assert_error(404, "not_found");
    other_user.get(&format!("{}/runs", saver.path)).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_users_card_is_not_found() {
    let saver = Saver::start("succeeds", "weekly").await;
    let other_user = saver.app.create_user(json!({})).await;
    other_user.post("/recurring", build_plan_body(&saver.user, json!({}))).await.assert_error(404, "not_found");
}
