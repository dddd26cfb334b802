//! The OpenAPI document, from which the clients' types are generated.

use std::collections::BTreeSet;

use actix_web::App;
use serde_json::{Value, json};
use utoipa::OpenApi;
use utoipa_actix_web::AppExt;

use crate::{
    error::ErrorBody,
    routes::configure_routes,
    stream::{ClientMessage, ServerMessage},
};

const SCHEMA_PREFIX: &str = "#/components/schemas/";

#[derive(OpenApi)]
#[openapi(
    info(title = "Sterna API"),
    components(schemas(ClientMessage, ErrorBody, ServerMessage)),
    security(("bearer" = []))
)]
struct BaseDocument;

pub fn build_document() -> serde_json::Result<Value> {
    let app = App::new().into_utoipa_app().openapi(BaseDocument::openapi()).configure(configure_routes);
    let mut document = serde_json::to_value(app.split_for_parts().1)?;
    document["components"]["securitySchemes"] = json!({ "bearer": { "type": "http", "scheme": "bearer" } });
    if let Some(info) = document["info"].as_object_mut() {
        info.remove("license");
    }

    let mut request_schemas = BTreeSet::from(["ClientMessage".to_owned()]);
    let schemas = document["components"]["schemas"].clone();
    for operation in list_children(&mut document["paths"]).flat_map(list_children) {
        collect_references(&operation["requestBody"], &schemas, &mut request_schemas);
        operation["responses"]["default"] = json!({
            "description": "A refusal or a failure",
            "content": { "application/json": { "schema": { "$ref": format!("{SCHEMA_PREFIX}ErrorBody") } } },
        });
    }
    for (name, schema) in document["components"]["schemas"].as_object_mut().into_iter().flatten() {
        if !request_schemas.contains(name) {
            require_all_properties(schema);
        }
    }
    document.sort_all_objects();
    Ok(document)
}

fn list_children(value: &mut Value) -> impl Iterator<Item = &mut Value> {
    value.as_object_mut().into_iter().flat_map(|object| object.values_mut())
}

/// Adds the name of every schema that `value` refers to, directly or not.
fn collect_references(value: &Value, schemas: &Value, names: &mut BTreeSet<String>) {
    match value {
        Value::String(text) => {
            if let Some(name) = text.strip_prefix(SCHEMA_PREFIX)
                && names.insert(name.to_owned())
            {
                collect_references(&schemas[name], schemas, names);
            }
        }
        Value::Array(items) => items.iter().for_each(|item| collect_references(item, schemas, names)),
        Value::Object(object) => object.values().for_each(|item| collect_references(item, schemas, names)),
        _ => {}
    }
}

/// utoipa marks `Option` fields as optional, but a response always sends them, as null when empty.
fn require_all_properties(schema: &mut Value) {
    if let Some(properties) = schema.get("properties").and_then(Value::as_object) {
        let names: BTreeSet<String> = properties.keys().cloned().collect();
        schema["required"] = json!(names);
    }
    match schema {
        Value::Array(items) => items.iter_mut().for_each(require_all_properties),
        Value::Object(object) => object.values_mut().for_each(require_all_properties),
        _ => {}
    }
}
