//! The fake provider's card page. The card number and security code never leave the page.

use std::sync::Arc;

use actix_web::{HttpResponse, web};
use serde::Deserialize;
use serde_json::json;
use sterna_server::providers::SavedCard;

use super::{CardBehavior, FakePaymentProvider};

pub const PATH: &str = "/fake-payment-provider/forms";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CardSummary {
    behavior: CardBehavior,
    brand: String,
    last4: String,
    exp_month: u32,
    exp_year: u32,
}

pub fn configure_card_form_routes(config: &mut web::ServiceConfig, provider: Arc<FakePaymentProvider>) {
    let resource = web::resource(format!("{PATH}/{{form_id}}"));
    config.service(resource.app_data(web::Data::from(provider)).get(show_form).post(save_card));
}

async fn show_form() -> web::Html {
    web::Html::new(include_str!("card_form.html"))
}

async fn save_card(
    provider: web::Data<FakePaymentProvider>,
    form_id: web::Path<String>,
    summary: web::Json<CardSummary>,
) -> HttpResponse {
    let CardSummary { behavior, brand, last4, exp_month, exp_year } = summary.into_inner();
    let card = SavedCard { brand, last4, exp_month, exp_year, ..behavior.build_card() };
    match provider.submit_card_form(&form_id, card) {
        Some(return_url) => HttpResponse::Ok().json(json!({ "returnUrl": return_url })),
        None => HttpResponse::NotFound().finish(),
    }
}
