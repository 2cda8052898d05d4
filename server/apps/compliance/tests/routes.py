from tests.route import Route

ROUTES = [Route("GET", "/countries")]
