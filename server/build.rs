use std::{env, fs, io, path::Path};

const LOGO_DIRECTORY: &str = "catalog/logos";

fn main() -> io::Result<()> {
    // These directories are embedded by macros, which do not notice a new file by themselves.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=locales");
    println!("cargo:rerun-if-changed={LOGO_DIRECTORY}");
    write_logo_table()
}

/// Writes the slice of symbols and PNG files that `markets::logos` embeds.
fn write_logo_table() -> io::Result<()> {
    let mut rows = Vec::new();
    for entry in fs::read_dir(LOGO_DIRECTORY)? {
        if let Some(symbol) = entry?.file_name().to_string_lossy().strip_suffix(".png") {
            let path = format!("/{LOGO_DIRECTORY}/{symbol}.png");
            rows.push(format!(r#"({symbol:?}, include_bytes!(concat!(env!("CARGO_MANIFEST_DIR"), {path:?})))"#));
        }
    }
    rows.sort();
    let output_directory = env::var_os("OUT_DIR").expect("Cargo sets OUT_DIR");
    fs::write(Path::new(&output_directory).join("logos.rs"), format!("&[{}]", rows.join(",\n")))
}
