//! The fake issuer's page that shows a card's number and security code.

use std::sync::Arc;

use actix_web::{HttpResponse, http::header, web};

use super::FakeCardIssuer;

pub const PATH: &str = "/fake-card-issuer/details";

pub fn configure_card_details_routes(config: &mut web::ServiceConfig, issuer: Arc<FakeCardIssuer>) {
    config.service(web::resource(format!("{PATH}/{{token}}")).app_data(web::Data::from(issuer)).get(show_details));
}

async fn show_details(issuer: web::Data<FakeCardIssuer>, token: web::Path<String>) -> HttpResponse {
    let Some(secrets) = issuer.take_details_page(&token) else {
        return HttpResponse::Gone().body("This page has expired. Close it and open the details again.");
    };
    let page = include_str!("details_page.html")
        .replace("$LAST4", &secrets.last4)
        .replace("$EXPIRY", &secrets.expiry)
        .replace("$SECURITY_CODE", &secrets.security_code);
    HttpResponse::Ok()
        .content_type(header::ContentType::html())
        .insert_header((header::CACHE_CONTROL, "no-store"))
        .body(page)
}
