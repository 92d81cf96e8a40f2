import asyncio

import httpx2


def test_200_concurrent_requests_all_succeed(live_url, parent_client):
    async def send_requests():
        async with httpx2.AsyncClient(
            base_url=live_url,
            headers={"Authorization": parent_client.headers["Authorization"]},
            limits=httpx2.Limits(max_connections=200),
            timeout=20,
        ) as client:
            return await asyncio.gather(*(client.get("/me") for _ in range(200)))

    responses = asyncio.run(send_requests())

    assert {response.status_code for response in responses} == {200}
