// Stands in for global.css, which only a bundler can load.
export {};
