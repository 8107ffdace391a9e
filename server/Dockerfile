FROM python:3.13-slim AS build
RUN pip install --no-cache-dir 'poetry>=2.5,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY src ./src
RUN poetry build --format wheel && pip --python .venv/bin/python install --no-deps dist/*.whl

FROM python:3.13-slim
COPY --from=build /app/.venv /app/.venv
ENV PATH=/app/.venv/bin:$PATH
RUN useradd --system tidemark
USER tidemark
EXPOSE 8000
ENTRYPOINT ["tidemark"]
CMD ["api", "--host", "0.0.0.0"]
