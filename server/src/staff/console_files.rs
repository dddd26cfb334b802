//! Serves the console's build at `/console`.

use actix_files::{Files, NamedFile};
use actix_web::{
    HttpResponse,
    http::header,
    middleware::{Compress, DefaultHeaders},
    web,
};

use crate::config::Config;

/// Only the console's own scripts run. Inline styles are allowed because the component library injects some.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self'; style-src 'self' 'unsafe-inline'; \
    img-src 'self' blob:; font-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; \
    frame-ancestors 'none'";

pub fn configure_console_files(routes: &mut web::ServiceConfig, config: &Config) {
    let Some(directory) = &config.console_directory else { return };
    let headers = DefaultHeaders::new()
        .add((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .add((header::REFERRER_POLICY, "no-referrer"))
        .add((header::CACHE_CONTROL, "no-cache"));
    // Every path outside `assets` is a page of the console's router.
    let index_path = directory.join("index.html");
    let serve_index = web::get().to(move || std::future::ready(NamedFile::open(&index_path)));
    routes.service(
        web::scope("/console")
            .wrap(headers)
            .wrap(Compress::default())
            .service(Files::new("/assets", directory.join("assets")).default_handler(web::to(HttpResponse::NotFound)))
            .default_service(serve_index),
    );
}
