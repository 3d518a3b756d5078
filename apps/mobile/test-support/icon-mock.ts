// Replaces each Lucide icon, whose SVG elements are slow to render. The browser tests draw them.
export default "Icon"
