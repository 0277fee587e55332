const STYLE = { width: "100%", height: "100%", border: 0, colorScheme: "dark" };

const PageView = ({ title, html }) => (
    <iframe title={title} sandbox="allow-scripts" srcDoc={html} style={STYLE} />
);

export default PageView;
