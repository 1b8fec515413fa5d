def test_response_is_not_cacheable_by_default(create_client, owner):
    assert create_client(owner).get("/sync")["Cache-Control"] == "no-store"
